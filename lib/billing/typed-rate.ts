import * as z from 'zod';
import { getCurrency, isCurrencySign } from '@/lib/billing/currencies';
import { getMinorUnitDigits } from '@/lib/billing/money';
import type { Money } from '@/lib/billing/money';
import { formatInteger } from '@/lib/format/count';
import { extractDigits } from '@/lib/text';

/** In major units. High enough for the rial and the dong; a year of calls stays below 2^53. */
const MAX_HOURLY_RATE = 999_999_999;

/** 0 to 9 in the Arabic, Persian, Devanagari and Bengali scripts. */
const NON_LATIN_DIGITS = [0x0660, 0x06f0, 0x0966, 0x09e6].flatMap((zeroCodePoint) =>
  Array.from({ length: 10 }, (_, digit) => String.fromCharCode(zeroCodePoint + digit)),
);
const NON_LATIN_DIGIT = new RegExp(`[${NON_LATIN_DIGITS.join('')}]`, 'g');
const ARABIC_DECIMAL_SEPARATOR = /\u066b/g;
const APOSTROPHE_VARIANT = /[’‘ʼ\u066c]/g;
const INVISIBLE_CHARACTER = /\p{Cf}/gu;

const PER_HOUR_SUFFIX = /(\/|per)\s*(h|hr|hour)$/i;
/** `120.–` in Switzerland, `120,-` in Germany and `1,200/-` in India. */
const WHOLE_AMOUNT_MARK = /(\d)[.,/][-–—]+(?!\d)/;
/** A currency sign, a number and a currency sign. A dot after a letter is part of the sign: `Rs.` */
const RATE_PARTS = /^((?:[a-z]\.|[^\d.,])*)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/i;
const NEGATIVE_NUMBER = /^\D*[-−–]\D*\d/;
const CURRENCY_LIKE_SIGN = /\p{Sc}|^[A-Z]{3}$/u;

const INTEGER_FORMATS = [
  /^\d*$/,
  /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/,
  // Indian grouping: 12,34,567.
  /^[1-9]\d?([, ])(\d{2}\1)+\d{3}$/,
];
/** `1,200` and `1.200` can each mean 1200 or 1.2. */
const SINGLE_GROUP_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

type ParseResult = { amountMinor: number } | { error: string };

function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(NON_LATIN_DIGIT, (digit) => String(NON_LATIN_DIGITS.indexOf(digit) % 10))
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace(APOSTROPHE_VARIANT, "'")
    .replace(INVISIBLE_CHARACTER, '')
    .trim();
}

/** Returns the index of the decimal separator, or the length of `numberText` if it has none. */
function findDecimalIndex(numberText: string, decimalSeparator: string): number {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const separator = numberText[index];
  if (separator === undefined) return numberText.length;

  const isRepeated = numberText.indexOf(separator) !== index;
  const isSingleGroup = SINGLE_GROUP_NUMBER.test(numberText) && separator !== decimalSeparator;
  return isRepeated || isSingleGroup ? numberText.length : index;
}

/** `1.200` has one meaning only if the phone's separator and the currency's decimals agree on it. */
function findAmbiguityError(
  numberText: string,
  currency: string,
  decimalSeparator: string,
): string | undefined {
  const separator = SINGLE_GROUP_NUMBER.exec(numberText)?.[1];
  if (separator === undefined) return undefined;

  const hasThreeDecimals = getMinorUnitDigits(currency) === 3;
  const advice = `If “${separator}” separates thousands, leave it out.`;
  if (separator === decimalSeparator) {
    return hasThreeDecimals ? undefined : `${formatDecimalLimit(currency)}. ${advice}`;
  }
  return hasThreeDecimals ? `Use “${decimalSeparator}” for decimals. ${advice}` : undefined;
}

function formatDecimalLimit(currency: string): string {
  return `${currency} has ${getMinorUnitDigits(currency) || 'no'} decimals`;
}

function parseNumber(numberText: string, currency: string, decimalSeparator: string): ParseResult {
  const ambiguityError = findAmbiguityError(numberText, currency, decimalSeparator);
  if (ambiguityError) return { error: ambiguityError };

  const decimalIndex = findDecimalIndex(numberText, decimalSeparator);
  const integerText = numberText.slice(0, decimalIndex);
  // `.00` is valid in a currency without decimals. `.000` could be a misplaced group of thousands.
  const fractionText = numberText.slice(decimalIndex + 1).replace(/^00?$/, '');
  if (!INTEGER_FORMATS.some((format) => format.test(integerText)) || /\D/.test(fractionText)) {
    return {
      error: `Check the separators. Use only digits, and “${decimalSeparator}” for decimals.`,
    };
  }

  const digitCount = getMinorUnitDigits(currency);
  if (fractionText.length > digitCount) return { error: formatDecimalLimit(currency) };

  const amountMinor = Number(extractDigits(integerText) + fractionText.padEnd(digitCount, '0'));
  if (amountMinor > MAX_HOURLY_RATE * 10 ** digitCount) {
    return { error: `Enter at most ${formatInteger(MAX_HOURLY_RATE)}` };
  }
  return { amountMinor };
}

function parseRate(text: string, currency: string, decimalSeparator: string): ParseResult {
  const amountText = text.replace(PER_HOUR_SUFFIX, '').replace(WHOLE_AMOUNT_MARK, '$1');
  if (NEGATIVE_NUMBER.test(amountText)) return { error: 'A rate can’t be negative' };

  const [, prefix = '', numberText, suffix = ''] = RATE_PARTS.exec(amountText) ?? [];
  const unknownSign = [prefix.trim(), suffix.trim()].find(
    (sign) => sign !== '' && !isCurrencySign(sign, getCurrency(currency)),
  );
  if (unknownSign && CURRENCY_LIKE_SIGN.test(unknownSign)) {
    return { error: `The currency is ${currency}. Change it, or leave out “${unknownSign}”.` };
  }
  if (unknownSign || numberText === undefined) return { error: 'Enter one number, such as 150' };
  return parseNumber(numberText, currency, decimalSeparator);
}

/** Parses a typed hourly rate in `currency`, and empty text to null. It uses no floating point. */
export function createTypedRateSchema(
  currency: string,
  decimalSeparator: string,
): z.ZodType<Money | null, string> {
  return z.string().transform((typedText, context) => {
    const text = normalizeNumberText(typedText);
    if (text === '') return null;

    const result = parseRate(text, currency, normalizeNumberText(decimalSeparator));
    if ('amountMinor' in result) return { amountMinor: result.amountMinor, currency };
    context.addIssue(result.error);
    return z.NEVER;
  });
}

/** Returns the text that an input starts with: `300` or `162,25`. */
export function formatTypedRate(hourlyRate: Money, decimalSeparator: string): string {
  const digitCount = getMinorUnitDigits(hourlyRate.currency);
  const digits = String(hourlyRate.amountMinor).padStart(digitCount + 1, '0');
  const integerText = digits.slice(0, digits.length - digitCount);
  const fractionText = digits.slice(integerText.length);
  return Number(fractionText) === 0 ? integerText : integerText + decimalSeparator + fractionText;
}

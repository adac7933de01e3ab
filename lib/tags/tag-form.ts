import { getClientRate } from '@/lib/billing/billing';
import type { Money } from '@/lib/billing/money';
import { createTypedRateSchema, formatTypedRate } from '@/lib/billing/typed-rate';
import type { LocaleSettings } from '@/lib/services';
import { suggestTagColour } from '@/lib/tags/create-tag';
import type { Tag, TagKind, TagUsage } from '@/lib/tags/tag';
import { formatDuplicateNameMessage } from '@/lib/tags/tag-labels';
import { tagNameSchema } from '@/lib/tags/tag-name';
import { findTagWithName } from '@/lib/tags/tag-selection';
import { NO_TERMS } from '@/lib/tags/update-tag';
import type { TagFields } from '@/lib/tags/update-tag';
import { findInputError, parseInput } from '@/lib/validation';
import type { FieldErrors } from '@/lib/validation';

/** The terms stay in the form while another kind is chosen, but only a client saves them. */
export interface TagFormValues extends Pick<Tag, 'name' | 'kind' | 'colour' | 'roundingMinutes'> {
  typedRate: string;
  currency: string;
}

export type TagFormErrors = FieldErrors<Pick<TagFormValues, 'name' | 'typedRate'>>;

export function createNewTagValues(
  kind: TagKind,
  existingTagCount: number,
  locale: LocaleSettings,
): TagFormValues {
  return {
    name: '',
    kind,
    colour: suggestTagColour(existingTagCount),
    typedRate: '',
    currency: locale.currency,
    roundingMinutes: null,
  };
}

export function createStoredTagValues(tag: Tag, locale: LocaleSettings): TagFormValues {
  const hourlyRate = getClientRate(tag);
  return {
    name: tag.name,
    kind: tag.kind,
    colour: tag.colour,
    typedRate: hourlyRate ? formatTypedRate(hourlyRate, locale.decimalSeparator) : '',
    currency: tag.currency ?? locale.currency,
    roundingMinutes: tag.roundingMinutes,
  };
}

/** `otherUsages` holds every tag but the one in the form. */
export function findTagFormErrors(
  { name, kind, typedRate, currency }: TagFormValues,
  otherUsages: TagUsage[],
  decimalSeparator: string,
): TagFormErrors {
  const duplicateTag = findTagWithName(otherUsages, name);
  const rateSchema = createTypedRateSchema(currency, decimalSeparator);
  return {
    name: duplicateTag
      ? formatDuplicateNameMessage(duplicateTag)
      : findInputError(tagNameSchema, name),
    typedRate: kind === 'client' ? findInputError(rateSchema, typedRate) : undefined,
  };
}

export function parseTagForm(values: TagFormValues, decimalSeparator: string): TagFields {
  const { typedRate, currency, ...fields } = values;
  if (fields.kind !== 'client') return { ...fields, ...NO_TERMS };

  const rateSchema = createTypedRateSchema(currency, decimalSeparator);
  const hourlyRate = parseInput(rateSchema, typedRate, 'typedRate');
  return {
    ...fields,
    hourlyRateMinor: hourlyRate?.amountMinor ?? null,
    currency: hourlyRate?.currency ?? null,
  };
}

/** Returns the rate of the most recently saved client that has one. */
export function findLastUsedRate(usages: TagUsage[]): Money | null {
  const [client] = usages
    .map(({ tag }) => tag)
    .filter((tag) => tag.hourlyRateMinor !== null)
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return client ? getClientRate(client) : null;
}

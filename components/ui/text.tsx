import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps, TextStyle } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { attachUnits } from '@/lib/format/line-breaks';

const VARIANT_CLASSES = {
  figure: 'font-inter-bold text-[26px] leading-[32px] tracking-[-0.5px]',
  tabTitle: 'font-inter-bold text-[24px] leading-[30px] tracking-[-0.4px]',
  headline: 'font-inter-bold text-[20px] leading-[26px] tracking-[-0.2px]',
  sheetTitle: 'font-inter-bold text-[18px] leading-[24px]',
  stackTitle: 'font-inter-bold text-[17px] leading-[22px]',
  button: 'font-inter-bold text-[16px] leading-[22px]',
  rowTitle: 'font-inter-semibold text-[15px] leading-[20px]',
  value: 'font-inter-medium text-[15px] leading-[20px]',
  label: 'font-inter-semibold text-[13px] leading-[18px]',
  body: 'font-inter text-[14px] leading-[20px]',
  chip: 'font-inter-medium text-[13px] leading-[18px]',
  caption: 'font-inter text-[12px] leading-[17px]',
  badge: 'font-inter-semibold text-[12px] leading-[16px]',
  groupLabel: 'font-inter-bold text-[12px] uppercase leading-[16px] tracking-[0.6px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

const TABULAR_NUMERALS: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Uses tabular numerals, for durations and amounts. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  isNumeric = false,
  className,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      className={mergeClassNames(VARIANT_CLASSES[variant], className)}
      style={[{ color: colors[color] }, isNumeric && TABULAR_NUMERALS, style]}
      {...props}
    >
      {typeof children === 'string' ? attachUnits(children) : children}
    </NativeText>
  );
}

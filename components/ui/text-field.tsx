import { useState } from 'react';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { mergeClassNames } from '@/components/ui/class-names';
import { Field, INPUT_BOX_CLASSES } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { applyOpacity } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hasError?: boolean;
  leading?: ReactNode;
  /** A unit or a button inside the box. */
  trailing?: ReactNode;
}

function InputBox({
  label,
  hasError,
  leading,
  trailing,
  className,
  ...inputProps
}: InputBoxProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      className={mergeClassNames(
        INPUT_BOX_CLASSES,
        isFocused && 'border-primary',
        hasError && 'border-error',
        className,
      )}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        selectionColor={applyOpacity(colors.primary, 0.35)}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={mergeClassNames(
          'min-w-0 flex-1 px-0 py-3 font-inter text-[15px] text-foreground',
          inputProps.multiline && 'max-h-40 min-h-[68px]',
        )}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends Omit<InputBoxProps, 'hasError'> {
  hint?: string;
  error?: string;
}

export function TextField({ hint, error, className, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={inputProps.label} hint={hint} error={error} className={className}>
      <InputBox hasError={error !== undefined} {...inputProps} />
    </Field>
  );
}

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'className' | 'placeholder'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ className, ...inputProps }: SearchFieldProps): ReactNode {
  const clearButton = (
    <IconButton
      icon="close"
      label="Clear search"
      variant="muted"
      className="-mr-2.5"
      onPress={() => inputProps.onChangeText('')}
    />
  );
  return (
    <InputBox
      placeholder={inputProps.label}
      returnKeyType="search"
      autoCorrect={false}
      leading={<Icon name="search" color="muted" />}
      trailing={inputProps.value !== '' && clearButton}
      className={mergeClassNames('bg-surface', className)}
      {...inputProps}
    />
  );
}

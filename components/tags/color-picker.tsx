import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { COLORS, getTagColorToken, TAG_COLOR_TOKENS } from '@/constants/theme';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface ColorSwatchProps {
  token: ColorToken;
  isSelected: boolean;
  onPress(): void;
}

function ColorSwatch({ token, isSelected, onPress }: ColorSwatchProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="radio"
      aria-label={token}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="h-12 w-1/4 rounded-card border-2 p-[3px] active:opacity-70"
      style={{ borderColor: isSelected ? colors[token] : 'transparent' }}
    >
      <View
        className="flex-1 items-center justify-center rounded-input"
        style={{ backgroundColor: colors[token] }}
      >
        {isSelected && <Icon name="check" color="on-primary" />}
      </View>
    </Pressable>
  );
}

interface ColorPickerProps {
  /** A value of `Tag.colour`. */
  colour: string;
  onChange(colour: string): void;
}

export function ColorPicker({ colour, onChange }: ColorPickerProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label="Color"
      collapsable={false}
      className="-mx-1 flex-row flex-wrap"
    >
      {TAG_COLOR_TOKENS.map((token) => (
        <ColorSwatch
          key={token}
          token={token}
          isSelected={token === getTagColorToken(colour)}
          onPress={() => onChange(COLORS.light[token])}
        />
      ))}
    </View>
  );
}

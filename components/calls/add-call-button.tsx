import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { GUTTER } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useColors } from '@/hooks/use-colors';

const BUTTON_SIZE = 56;
/** The padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + GUTTER;

export function AddCallButton(): ReactNode {
  const navigation = useAppNavigation();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label="Add a call"
      onPress={() => navigation.navigate('ManualEntry')}
      className="absolute items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{
        right: GUTTER,
        bottom: GUTTER,
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        boxShadow: `0 4px 12px ${colors.shadow}`,
      }}
    >
      <Icon name="add" size={28} color="on-primary" />
    </Pressable>
  );
}

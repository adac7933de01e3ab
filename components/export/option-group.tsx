import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/ui/field';
import { Text } from '@/components/ui/text';

interface OptionGroupProps {
  title: string;
  error?: string;
  children: ReactNode;
}

/** A titled group of controls inside a card. */
export function OptionGroup({ title, error, children }: OptionGroupProps): ReactNode {
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="groupLabel" color="muted">
        {title}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useOverlayAnnouncement } from '@/components/ui/overlay';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';

interface DialogProps {
  title: string;
  onDismiss(): void;
  buttons?: ReactNode;
  children: ReactNode;
}

export function Dialog({ title, onDismiss, buttons, children }: DialogProps): ReactNode {
  useOverlayAnnouncement(title);

  return (
    <View className="absolute inset-0 items-center justify-center px-6 py-12">
      <Scrim onPress={onDismiss} />
      <View
        role="dialog"
        aria-label={title}
        collapsable={false}
        className="max-h-full w-full max-w-[400px] gap-5 rounded-sheet border border-border bg-surface p-6"
      >
        <ScrollView className="grow-0" contentContainerClassName="gap-2">
          <Text role="heading" variant="sheetTitle">
            {title}
          </Text>
          {children}
        </ScrollView>
        {buttons ? <View className="flex-row flex-wrap gap-2.5">{buttons}</View> : null}
      </View>
    </View>
  );
}

import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { Scrim } from '@/components/ui/scrim';
import { Text } from '@/components/ui/text';
import { useBackHandler } from '@/hooks/use-back-handler';
import { answerConfirmation, useConfirmation } from '@/hooks/use-confirmation';

interface DialogProps {
  title: string;
  onDismiss(): void;
  buttons?: ReactNode;
  children: ReactNode;
}

export function Dialog({ title, onDismiss, buttons, children }: DialogProps): ReactNode {
  return (
    <View className="absolute inset-0 items-center justify-center px-6 py-12">
      <Scrim onPress={onDismiss} />
      <View
        role="dialog"
        aria-label={title}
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

function dismissConfirmation(): void {
  answerConfirmation('dismissed');
}

/** Shows what `confirmAction` and `requestConfirmation` ask. The root mounts it once. */
export function ConfirmationHost(): ReactNode {
  const { request } = useConfirmation();
  useBackHandler(request !== null, dismissConfirmation);
  useEffect(() => dismissConfirmation, []);

  if (!request) return null;
  const buttons = (
    <>
      <Button
        label={request.cancelLabel ?? 'Cancel'}
        variant="outline"
        size="medium"
        className="grow"
        onPress={() => answerConfirmation('declined')}
      />
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'destructive' : 'primary'}
        size="medium"
        className="grow"
        onPress={() => answerConfirmation('confirmed')}
      />
    </>
  );
  return (
    <Overlay>
      <Dialog title={request.title} onDismiss={dismissConfirmation} buttons={buttons}>
        <Text color="muted">{request.message}</Text>
      </Dialog>
    </Overlay>
  );
}

import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useBackHandler } from '@/hooks/use-back-handler';
import { answerConfirmation, useConfirmation } from '@/hooks/use-confirmation';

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
        className="grow px-3"
        onPress={() => answerConfirmation('declined')}
      />
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'destructive' : 'primary'}
        size="medium"
        className="grow px-3"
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

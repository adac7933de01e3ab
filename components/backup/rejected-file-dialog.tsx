import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useBackHandler } from '@/hooks/use-back-handler';

interface RejectedFileDialogProps {
  message: string;
  onChooseFile(): void;
  onClose(): void;
}

export function RejectedFileDialog({
  message,
  onChooseFile,
  onClose,
}: RejectedFileDialogProps): ReactNode {
  useBackHandler(true, onClose);

  const buttons = (
    <>
      <Button
        label="Close"
        variant="outline"
        size="medium"
        className="grow px-3"
        onPress={onClose}
      />
      <Button label="Choose another" size="medium" className="grow px-3" onPress={onChooseFile} />
    </>
  );
  return (
    <Dialog title="Can’t restore this file" onDismiss={onClose} buttons={buttons}>
      <Text role="alert">{message}</Text>
      <Text color="muted">Nothing on this phone was changed.</Text>
    </Dialog>
  );
}

import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  onAnswer(isConfirmed: boolean): void;
}

export const useConfirmation = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

export function answerConfirmation(isConfirmed: boolean): void {
  const { request } = useConfirmation.getState();
  useConfirmation.setState({ request: null });
  request?.onAnswer(isConfirmed);
}

function showConfirmation(request: ConfirmationRequest): void {
  answerConfirmation(false);
  useConfirmation.setState({ request });
}

/** Shows the app's one confirm dialog, and resolves to the answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((onAnswer) => showConfirmation({ ...options, onAnswer }));
}

/** The form of `requestConfirmation` for event handlers. */
export function confirmAction(options: ConfirmationOptions, onConfirm: () => void): void {
  showConfirmation({
    ...options,
    onAnswer(isConfirmed) {
      if (isConfirmed) onConfirm();
    },
  });
}

export function confirmDiscard(onDiscard: () => void): void {
  confirmAction(
    {
      title: 'Discard changes?',
      message: 'Your changes haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    },
    onDiscard,
  );
}

import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** `dismissed` is Back or a tap outside, which chooses neither button. */
export type ConfirmationAnswer = 'confirmed' | 'declined' | 'dismissed';

interface ConfirmationRequest extends ConfirmationOptions {
  onAnswer(answer: ConfirmationAnswer): void;
}

export const useConfirmation = create<{ request: ConfirmationRequest | null }>(() => ({
  request: null,
}));

export function answerConfirmation(answer: ConfirmationAnswer): void {
  const { request } = useConfirmation.getState();
  useConfirmation.setState({ request: null });
  request?.onAnswer(answer);
}

function showConfirmation(request: ConfirmationRequest): void {
  answerConfirmation('dismissed');
  useConfirmation.setState({ request });
}

/** Shows the app's one confirm dialog, and resolves to the answer. */
export function requestConfirmation(options: ConfirmationOptions): Promise<ConfirmationAnswer> {
  return new Promise((onAnswer) => showConfirmation({ ...options, onAnswer }));
}

/** The form of `requestConfirmation` for event handlers. */
export function confirmAction(options: ConfirmationOptions, onConfirm: () => void): void {
  showConfirmation({
    ...options,
    onAnswer(answer) {
      if (answer === 'confirmed') onConfirm();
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

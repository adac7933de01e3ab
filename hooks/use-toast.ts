import { create } from 'zustand';
import { getUserMessage } from '@/lib/errors';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the toast that is showing. */
export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function showErrorToast(error: unknown, defaultMessage: string): void {
  showToast({ message: getUserMessage(error, defaultMessage), isError: true });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}

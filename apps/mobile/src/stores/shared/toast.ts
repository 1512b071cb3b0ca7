import { create } from 'zustand';

export interface ToastMessage {
  title: string;
  tone?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

/** Replaces the toast on screen. */
export function showToast(toast: ToastMessage): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

import { create } from 'zustand';

import type { StatusTone } from '../styles/tokens';

export interface ToastContent {
  message: string;
  title?: string;
  /** Defaults to `profit`, which confirms an action. */
  tone?: StatusTone;
  onPress?: () => void;
}

export const useToastStore = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. */
export function showToast(toast: ToastContent): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

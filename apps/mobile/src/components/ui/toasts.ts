import { create } from 'zustand';
import type { Tone } from '../../theme';
import type { Action } from './Button';

export interface Toast {
  readonly text: string;
  readonly tone: Tone;
  /** A toast takes the place of an earlier one with the same key, which is its text unless given. */
  readonly key?: string;
  readonly action?: Action;
  /** Called once it has had its time on the screen, or the user has closed it. */
  readonly onSeen?: () => void;
}

export const useToasts = create<{ toasts: readonly Toast[]; covers: number }>(() => ({
  toasts: [],
  covers: 0,
}));

/** Marks the toasts as out of sight, until the returned function is called. */
export function coverToasts(): () => void {
  useToasts.setState(({ covers }) => ({ covers: covers + 1 }));
  return () => useToasts.setState(({ covers }) => ({ covers: covers - 1 }));
}

export function keyOf({ key, text }: Toast): string {
  return key ?? text;
}

export function withdrawToast(key: string): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((other) => keyOf(other) !== key) }));
}

export function showToast(toast: Toast): void {
  withdrawToast(keyOf(toast));
  useToasts.setState(({ toasts }) => ({ toasts: [toast, ...toasts] }));
}

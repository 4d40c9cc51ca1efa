import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { createContext, type ReactNode } from 'react';
import type { Tone } from '../theme';

export interface Toast {
  message: string;
  failure?: boolean;
  action?: { label: string; onPress(): void };
}

export interface Question {
  icon?: IoniconsIconName;
  /** `danger` also makes the confirming button red. */
  tone?: Tone;
  title: string;
  message?: string;
  /** A summary of what is about to happen. */
  details?: ReactNode;
  confirm: string;
  /** "Cancel" by default. */
  decline?: string;
}

/** Shows a toast in place of the last one. With none, it only hides that. */
export const ToastContext = createContext<(toast?: Toast) => void>(() => {});

/** A screen tells how much of its bottom a toast must stay clear of. */
export const ToastClearanceContext = createContext<(points: number) => void>(
  () => {},
);

/** A sheet counts itself in and out, so that screen readers skip what it covers. */
export const CountSheetContext = createContext<(change: 1 | -1) => void>(
  () => {},
);

export const AskContext = createContext<
  (question: Question) => Promise<boolean>
>(async () => false);

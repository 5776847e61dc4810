import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OperationError } from '@/domain/failures/operationError';
import type { IconName } from '@/theme/iconName';
import type { Tone } from '@/theme/palette';

export interface FeedbackAction {
  label: string;
  onPress: () => void;
}

export interface Confirmation {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  message?: string;
  /** A risk, shown as a notice. */
  warning?: string;
  /** The exact command that confirming runs. */
  command?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface Failure {
  /** What did not happen, such as "Not uninstalled". */
  title: string;
  subtitle?: string;
  error: OperationError;
  /** Replaces the general next step of the error's reason. */
  nextStep?: string;
  actions?: FeedbackAction[];
}

interface FeedbackState {
  snackbar: { id: number; message: string; action?: FeedbackAction } | null;
  failure: Failure | null;
  confirmation: (Confirmation & { onAnswer: (isConfirmed: boolean) => void }) | null;
  /** The ids of the open sheets and dialogs, the top one last. */
  overlayIds: string[];
}

const FeedbackContext = createContext<StoreApi<FeedbackState> | null>(null);

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() =>
    createStore<FeedbackState>(() => ({
      snackbar: null,
      failure: null,
      confirmation: null,
      overlayIds: [],
    })),
  );
  return <FeedbackContext value={store}>{children}</FeedbackContext>;
}

export function useFeedbackStore(): StoreApi<FeedbackState> {
  const store = use(FeedbackContext);
  if (!store) throw new Error('useFeedbackStore requires a FeedbackProvider ancestor');
  return store;
}

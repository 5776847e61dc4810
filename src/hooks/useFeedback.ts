import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useFeedbackStore,
  type Confirmation,
  type Failure,
  type FeedbackAction,
} from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/ServicesProvider';

import { useHaptics } from './useHaptics';

interface Feedback {
  showSnackbar(message: string, action?: FeedbackAction): void;
  showFailure(failure: Failure): void;
  /** Always asks. Resolves false when the sheet is dismissed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Resolves true without asking while "Confirm destructive actions" is off. */
  requestOptionalConfirmation(confirmation: Confirmation): Promise<boolean>;
  copyText(text: string): Promise<void>;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const feedbackStore = useFeedbackStore();
  const { settingsStore } = useServices();
  const playHaptic = useHaptics();

  return useMemo(() => {
    function showSnackbar(message: string, action?: FeedbackAction): void {
      playHaptic('success');
      feedbackStore.setState(({ snackbar }) => ({
        snackbar: { id: (snackbar?.id ?? 0) + 1, message, action },
      }));
    }

    function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
      feedbackStore.getState().confirmation?.onAnswer(false);
      return new Promise((resolve) => {
        function handleAnswer(isConfirmed: boolean): void {
          feedbackStore.setState({ confirmation: null });
          resolve(isConfirmed);
        }
        feedbackStore.setState({ confirmation: { ...confirmation, onAnswer: handleAnswer } });
      });
    }

    return {
      showSnackbar,
      requestConfirmation,
      requestOptionalConfirmation: async (confirmation) =>
        !settingsStore.getState().confirmDestructive || requestConfirmation(confirmation),
      showFailure(failure) {
        playHaptic('failure');
        feedbackStore.setState({ failure, snackbar: null });
      },
      async copyText(text) {
        await setStringAsync(text);
        showSnackbar(t('common.copied'));
      },
    };
  }, [feedbackStore, playHaptic, settingsStore, t]);
}

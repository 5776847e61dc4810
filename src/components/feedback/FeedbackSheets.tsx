import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useFeedbackStore } from '@/providers/FeedbackProvider';

import { FailureSheet } from './FailureSheet';

/** Renders the sheets that `useFeedback` requests. */
export function FeedbackSheets(): ReactElement {
  const feedbackStore = useFeedbackStore();
  const { confirmation, failure } = useStore(feedbackStore);
  return (
    <>
      {confirmation && <ConfirmSheet {...confirmation} />}
      {failure && (
        <FailureSheet {...failure} onClose={() => feedbackStore.setState({ failure: null })} />
      )}
    </>
  );
}

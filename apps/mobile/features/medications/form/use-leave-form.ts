import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDiscardConfirmation } from '../../../lib/use-discard-confirmation';

/** Asks before unsaved input is lost. Returns the function that leaves without asking. */
export function useLeaveForm(isDirty: boolean): () => void {
  const [isFinished, setIsFinished] = useState(false);
  useDiscardConfirmation(isDirty && !isFinished);
  useEffect(() => {
    if (isFinished) router.dismissTo('/medications');
  }, [isFinished]);
  return () => setIsFinished(true);
}

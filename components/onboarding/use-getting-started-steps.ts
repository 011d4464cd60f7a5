import { useEffect } from 'react';
import type { GettingStartedStep } from '@domain/getting-started';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useIsOnline } from '@/hooks/use-is-online';
import { useMe } from '@/store/api/account';
import { useGettingStarted, useRecordGettingStartedAction } from '@/store/api/getting-started';

const STEPS_BEFORE_APPROVAL: GettingStartedStep[] = ['add_clabe', 'hide_commission'];

/** `nextStep` is undefined when there is nothing to show. */
export function useGettingStartedSteps() {
  const { kycState } = useMe();
  const { data: progress } = useGettingStarted();
  const steps = progress && !progress.isDismissed ? progress.steps : [];
  const openSteps = steps.filter((step) => !step.isComplete);
  // During the review, suggest what the partner can already do.
  const availableStep =
    kycState === 'pending'
      ? openSteps.find((step) => STEPS_BEFORE_APPROVAL.includes(step.name))
      : undefined;

  const { isCommissionHidden } = useCommissionVisibility();
  const isOnline = useIsOnline();
  const { mutate: recordAction } = useRecordGettingStartedAction();
  const isHidingUnrecorded =
    isCommissionHidden && openSteps.some((step) => step.name === 'hide_commission');
  useEffect(() => {
    if (isHidingUnrecorded && isOnline) recordAction('hide_commission');
  }, [isHidingUnrecorded, isOnline, recordAction]);

  return {
    steps,
    completeCount: steps.length - openSteps.length,
    nextStep: availableStep ?? openSteps[0],
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { GettingStartedStep } from '@domain/getting-started';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStartSale } from '@/hooks/use-start-sale';
import { useMe } from '@/store/api/account';
import { useGettingStarted, useRecordGettingStartedAction } from '@/store/api/getting-started';
import { showToast } from '@/utils/toast';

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

/** Returns the function that takes the partner to where a step is done. */
export function useStartStep(): (name: GettingStartedStep) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSale = useStartSale();
  const { setCommissionHidden } = useCommissionVisibility();
  const actions: Record<GettingStartedStep, () => void> = {
    verify_identity: () => navigation.navigate('Identity'),
    add_clabe: () => navigation.navigate('PayoutAccount'),
    hide_commission() {
      setCommissionHidden(true);
      showToast({
        tone: 'success',
        title: t('gettingStarted.commissionHiddenTitle'),
        message: t('gettingStarted.commissionHiddenMessage'),
      });
    },
    show_qr_card: () => navigation.navigate('PersonalPage'),
    share_page: () => navigation.navigate('PersonalPage'),
    create_team: () => navigation.navigate('Team'),
    create_sale: () => startSale({}),
  };
  return (name) => actions[name]();
}

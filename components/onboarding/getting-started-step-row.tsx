import { useTranslation } from 'react-i18next';
import type { GettingStartedStep } from '@domain/getting-started';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import type { BadgeColor } from '@/constants/theme';
import { useMe } from '@/store/api/account';
import type { StepProgress } from '@/store/api/getting-started';

const STEP_BADGES: Record<GettingStartedStep, { icon: IconName; badgeColor: BadgeColor }> = {
  verify_identity: { icon: 'shield-checkmark', badgeColor: 'blue' },
  add_clabe: { icon: 'card', badgeColor: 'green' },
  hide_commission: { icon: 'eye-off', badgeColor: 'pink' },
  show_qr_card: { icon: 'qr-code', badgeColor: 'pink' },
  share_page: { icon: 'share-social', badgeColor: 'pink' },
  create_team: { icon: 'people', badgeColor: 'pink' },
  create_sale: { icon: 'ticket', badgeColor: 'orange' },
};

interface GettingStartedStepRowProps {
  step: StepProgress;
  onPress: (name: GettingStartedStep) => void;
}

export function GettingStartedStepRow({ step, onPress }: GettingStartedStepRowProps) {
  const { t } = useTranslation();
  const { kycState } = useMe();
  const { name, isComplete } = step;
  const row = { ...STEP_BADGES[name], title: t(`gettingStarted.steps.${name}.title`) };

  function getHint() {
    const isIdentityStep = name === 'verify_identity';
    if (isIdentityStep && kycState === 'pending') return t('gettingStarted.identityPending');
    if (isIdentityStep && kycState === 'rejected') return t('gettingStarted.identityRejected');
    return t(`gettingStarted.steps.${name}.hint`);
  }

  if (!isComplete) return <ListRow {...row} subtitle={getHint()} onPress={() => onPress(name)} />;
  return (
    <ListRow
      {...row}
      titleColor="textSecondary"
      accessory={<Pill tone="success" icon="checkmark" label={t('gettingStarted.complete')} />}
    />
  );
}

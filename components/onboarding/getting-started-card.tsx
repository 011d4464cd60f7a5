import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GettingStartedStep } from '@domain/getting-started';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes } from '@/constants/theme';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import { usePartnerType } from '@/hooks/use-partner-type';
import { useRecordGettingStartedAction } from '@/store/api/getting-started';
import { GettingStartedStepRow } from './getting-started-step-row';
import { PartnerTypeBenefit } from './partner-type-benefit';
import { useGettingStartedSteps } from './use-getting-started-steps';
import { useStartStep } from './use-start-step';

/** Keep it mounted while commission is hidden: it renders nothing then, and records that step. */
export function GettingStartedCard() {
  const { t } = useTranslation();
  const partnerType = usePartnerType();
  const { isCommissionHidden } = useCommissionVisibility();
  const { steps, completeCount, nextStep } = useGettingStartedSteps();
  const startStep = useStartStep();
  const dismissal = useRecordGettingStartedAction({ hasErrorToast: true });
  const [isSheetOpen, setSheetOpen] = useState(false);
  if (!nextStep || isCommissionHidden || dismissal.isPending) return null;

  const title = t(`gettingStarted.titles.${partnerType}`);
  const progress = t('gettingStarted.progress', { completeCount, stepCount: steps.length });
  const handleStepPress = (name: GettingStartedStep) => {
    setSheetOpen(false);
    startStep(name);
  };

  return (
    <View style={styles.card}>
      <Row gap="none">
        <Touchable
          aria-label={t('gettingStarted.showSteps', { progress })}
          onPress={() => setSheetOpen(true)}
          style={styles.summary}
        >
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          <Text variant="chip" color="primaryText">
            {progress}
          </Text>
          <Icon name="chevron-down" size={14} color="primaryText" />
        </Touchable>
        <Touchable
          aria-label={t('gettingStarted.dismiss')}
          onPress={() => dismissal.mutate('dismiss')}
          style={styles.dismissButton}
        >
          <Icon name="close" size={18} color="textSecondary" />
        </Touchable>
      </Row>
      <View style={styles.progress}>
        <ProgressBar fraction={completeCount / steps.length} />
      </View>
      <GettingStartedStepRow step={nextStep} onPress={handleStepPress} />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setSheetOpen(false)}>
        <PartnerTypeBenefit partnerType={partnerType} hasTitle={false} />
        <ListGroup>
          {steps.map((step) => (
            <GettingStartedStepRow key={step.name} step={step} onPress={handleStepPress} />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.primaryMuted,
    borderRadius: radii.card,
    backgroundColor: colors.primaryWash,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
    paddingLeft: 14,
  },
  title: { flex: 1 },
  dismissButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  progress: { marginTop: -4, marginBottom: 2, paddingHorizontal: 14 },
});

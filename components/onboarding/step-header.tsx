import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenHeader } from '@/components/ui/screen-header';
import { spacing } from '@/constants/theme';

const STEP_COUNT = 3;

export function StepHeader({ stepNumber, children }: { stepNumber: number; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader title={t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}>
        {children}
      </ScreenHeader>
      <View style={styles.progress}>
        <ProgressBar fraction={stepNumber / STEP_COUNT} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});

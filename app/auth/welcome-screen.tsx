import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '@/app/navigation/routes';
import { Brand } from '@/components/ui/brand';
import { Button } from '@/components/ui/button';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import { useOpenPage } from '@/hooks/use-open-page';

const WELCOME_IMAGE = require('@/assets/images/welcome.jpg');
const MIN_HERO_HEIGHT = 140;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const openPage = useOpenPage();
  const isFocused = useIsFocused();
  const isCompactWidth = useIsCompactWidth();
  const renderLink = (path: '/terms' | '/privacy') => (
    <Text
      role="link"
      variant="caption"
      weight="semibold"
      color="primary"
      onPress={() => openPage(path)}
    />
  );

  return (
    <View style={styles.screen}>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.content}>
        {isFocused && <StatusBar style="light" />}
        <View style={[styles.hero, { minHeight: top + MIN_HERO_HEIGHT }]}>
          <Image
            source={WELCOME_IMAGE}
            accessibilityLabel=""
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={[colors.scrimLight, colors.transparent]}
            style={[styles.scrim, { paddingTop: top + spacing.lg }]}
          >
            <Brand isInverse size={36} />
          </LinearGradient>
        </View>
        <Column gap="md" style={styles.panel}>
          <Row gap="md" style={[styles.promise, !isCompactWidth && styles.insetPromise]}>
            <IconBadge icon="cash" color="green" size={40} />
            <Column fill>
              <Text variant="label">{t('auth.promiseTitle')}</Text>
              <Text variant="caption" color="textSecondary">
                {t('auth.promiseMessage')}
              </Text>
            </Column>
          </Row>
          <Text role="heading" variant={isCompactWidth ? 'title' : 'display'}>
            {t('auth.welcomeTitle')}
          </Text>
          <Text variant={isCompactWidth ? 'body' : 'input'} color="textSecondary">
            {t('auth.welcomeMessage')}
          </Text>
        </Column>
      </ScrollView>
      {/* Outside the scroll view, so that large text cannot push the button out of sight. */}
      <Column gap="lg" style={[styles.footer, { paddingBottom }]}>
        <Button
          icon="mail-outline"
          label={t('auth.continueWithEmail')}
          onPress={() => navigation.navigate('Email')}
        />
        <Text variant="caption" color="textSecondary" align="center">
          <Trans
            i18nKey="auth.legalNotice"
            components={{ terms: renderLink('/terms'), privacy: renderLink('/privacy') }}
          />
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, marginBottom: -radii.sheet },
  scrim: { paddingHorizontal: spacing.gutter, paddingBottom: 72 },
  panel: {
    paddingHorizontal: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  promise: {
    marginTop: -36,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  insetPromise: { marginHorizontal: spacing.sm },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.xxl },
});

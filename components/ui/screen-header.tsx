import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  /** Controls on the right. */
  children?: ReactNode;
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!navigation.canGoBack()) return null;
  return (
    <IconButton
      icon="chevron-back"
      color="primary"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

/** The header of a pushed screen: back, a centred title, and actions. */
export function ScreenHeader({ title, children }: HeaderProps) {
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        <BackButton />
      </View>
      {title ? (
        <Text role="heading" variant="label" align="center" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Row justify="flex-end" style={styles.side}>
        {children}
      </Row>
    </Row>
  );
}

/** The header of a tab: a large title, and actions. */
export function TabHeader({ title, children }: HeaderProps) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  // Equal bases keep the title centred when only one side has a control.
  side: { flexGrow: 1, flexBasis: sizes.touchTarget },
  title: { flexShrink: 1 },
});

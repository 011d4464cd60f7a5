import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Brand } from '@/components/ui/brand';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import { CommissionToggle } from './commission-toggle';
import { ZoneSelector } from './search/zone-selector';

const MAX_SHORT_ZONE_LENGTH = 8;

export function CatalogHeader(props: ComponentProps<typeof ZoneSelector>) {
  const isCompact = useIsCompactWidth();
  // The zone matters more than the app's name, which gives way when both cannot fit.
  const isZoneShort = props.zone !== null && props.zone.length <= MAX_SHORT_ZONE_LENGTH;
  return (
    <Row style={styles.header}>
      <Brand hasName={!isCompact && isZoneShort} />
      <Row fill justify="flex-end">
        <ZoneSelector {...props} />
      </Row>
      <CommissionToggle />
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});

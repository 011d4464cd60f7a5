import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Brand } from '@/components/ui/brand';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { CommissionToggle } from './commission-toggle';
import { ZoneSelector } from './search/zone-selector';

const MIN_WIDTH_FOR_NAME = 375;
const MAX_SHORT_ZONE_LENGTH = 12;

export function CatalogHeader(props: ComponentProps<typeof ZoneSelector>) {
  const { width, fontScale } = useWindowDimensions();
  // The zone matters more than the app's name, which gives way when both cannot fit.
  const isZoneShort = props.zone !== null && props.zone.length * fontScale <= MAX_SHORT_ZONE_LENGTH;
  return (
    <Row style={styles.header}>
      <Brand hasName={width >= MIN_WIDTH_FOR_NAME && isZoneShort} />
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

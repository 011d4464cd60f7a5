import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/services/services';
import type { Product } from '@/store/api/catalog';
import { ProductSection } from './product-section';

/** Renders nothing once the map has failed, until it mounts again. */
function MeetingPointMap({ lat, lng }: Pick<Product, 'lat' | 'lng'>) {
  const { MapView } = useServices();
  const [hasFailed, setFailed] = useState(false);
  const hideMap = useCallback(() => setFailed(true), []);
  if (hasFailed) return null;
  return (
    <View style={styles.map}>
      <MapView lat={lat} lng={lng} onError={hideMap} />
    </View>
  );
}

/** The address, under a map for as long as the map can load. */
export function MeetingPoint({ product }: { product: Product }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { lat, lng } = product;

  return (
    <ProductSection title={t('catalog.product.meetingPoint')}>
      <Card style={styles.card}>
        {isOnline && <MeetingPointMap key={`${lat},${lng}`} lat={lat} lng={lng} />}
        <ListRow icon="location" title={product.meetingPoint} subtitle={product.zone} />
      </Card>
    </ProductSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 170, backgroundColor: colors.neutralTint },
});

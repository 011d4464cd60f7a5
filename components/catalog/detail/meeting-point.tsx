import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { colors } from '@/constants/theme';
import { useServices } from '@/services/services';
import type { Product } from '@/store/api/catalog';
import { ProductSection } from './product-section';

/** The address, under a map for as long as the map can load. */
export function MeetingPoint({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [hasMapFailed, setMapFailed] = useState(false);
  const hideMap = useCallback(() => setMapFailed(true), []);
  const { lat, lng } = product;

  return (
    <ProductSection title={t('catalog.product.meetingPoint')}>
      <Card style={styles.card}>
        {!hasMapFailed && (
          <View style={styles.map}>
            <MapView key={`${lat},${lng}`} lat={lat} lng={lng} onError={hideMap} />
          </View>
        )}
        <ListRow icon="location" title={product.meetingPoint} subtitle={product.zone} />
      </Card>
    </ProductSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 170, backgroundColor: colors.neutralTint },
});

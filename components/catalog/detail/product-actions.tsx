import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCustomerMoney } from '@domain/money';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { colors, shadows } from '@/constants/theme';
import { useProductLink } from '@/hooks/use-product-link';
import { useServices } from '@/services/services';
import { type Product, useFavourite } from '@/store/api/catalog';
import { reportError } from '@/store/report-error';
import { playSelectionHaptic } from '@/utils/haptics';
import { CommissionToggle } from '../commission-toggle';

function ShareButton({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const buildProductLink = useProductLink();
  const message = t('catalog.product.shareMessage', {
    name: product.name,
    price: formatCustomerMoney(product.priceAdultMxn),
    url: buildProductLink(product),
  });
  return (
    <IconButton
      icon="share-outline"
      label={t('common.share')}
      onPress={() => shareText(message).catch(reportError)}
    />
  );
}

function FavouriteButton({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const { isFavourite, setFavourite } = useFavourite(productId);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'counter' : 'text'}
      label={t(isFavourite ? 'catalog.product.removeFavourite' : 'catalog.product.addFavourite')}
      onPress={() => {
        playSelectionHaptic();
        setFavourite(!isFavourite);
      }}
    />
  );
}

/** Floats over the gallery, and becomes a solid bar once the gallery has scrolled away. */
export function ProductActions({ product, isSolid }: { product: Product; isSolid: boolean }) {
  const paddingTop = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  return (
    <View style={[styles.bar, isSolid && styles.solid, { paddingTop }]}>
      {isFocused && !isSolid && <StatusBar style="light" />}
      <ScreenHeader>
        <CommissionToggle />
        <ShareButton product={product} />
        <FavouriteButton productId={product.id} />
      </ScreenHeader>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solid: { backgroundColor: colors.background, boxShadow: shadows.raised },
});

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countProductsByZone } from '@domain/catalog-filter';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useMe } from '@/store/api/account';
import { useCatalog } from '@/store/api/catalog';

interface ZoneSelectorProps {
  /** Null for every zone. */
  zone: string | null;
  onChange: (zone: string | null) => void;
}

export function ZoneSelector({ zone, onChange }: ZoneSelectorProps) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const homeZone = useMe().zone;
  const { data: catalog } = useCatalog();

  const options = useMemo(() => {
    const zones = countProductsByZone(catalog ?? []);
    const homeProductCount = zones.find((entry) => entry.zone === homeZone)?.productCount ?? 0;
    const describeCount = (count: number) => t('catalog.productCount', { count });
    const homeOption = homeZone && {
      value: homeZone,
      title: homeZone,
      subtitle: `${t('catalog.zone.yours')} · ${describeCount(homeProductCount)}`,
    };
    return [
      { value: null, title: t('catalog.zone.all'), subtitle: describeCount(catalog?.length ?? 0) },
      ...(homeOption ? [homeOption] : []),
      ...zones
        .filter((entry) => entry.zone !== homeZone)
        .map((entry) => ({
          value: entry.zone,
          title: entry.zone,
          subtitle: describeCount(entry.productCount),
        })),
    ];
  }, [catalog, homeZone, t]);

  const label = zone ?? t('catalog.zone.all');
  return (
    <>
      <Touchable
        aria-label={t('catalog.zone.select', { zone: label })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Icon name="location" size={16} color="primary" />
        <Text weight="medium" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        title={t('catalog.zone.title')}
        options={options}
        selectedValue={zone}
        onSelect={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.searchField,
  },
  label: { flexShrink: 1 },
});

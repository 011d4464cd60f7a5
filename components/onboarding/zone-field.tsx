import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { FieldError } from '@/components/ui/field';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import { useZones } from '@/store/api/catalog';

const SKELETON_CHIP_WIDTHS = [84, 140, 72, 110];

interface ZoneFieldProps {
  value: string;
  error?: string;
  onChange: (zone: string) => void;
}

export function ZoneField({ value, error, onChange }: ZoneFieldProps) {
  const { t } = useTranslation();
  const { data: activeZones, isLoading, refetch } = useZones();
  // The partner's zone stays a choice after its last product is deactivated.
  const zones = [...new Set([...(activeZones ?? []), value])].filter(Boolean);
  if (activeZones && zones.length === 0) return null;

  return (
    <Column gap="xs">
      <Text weight="medium" color="neutral">
        {t('onboarding.zone')}
      </Text>
      {isLoading && (
        <Skeleton>
          <Row wrap>
            {SKELETON_CHIP_WIDTHS.map((width) => (
              <SkeletonBlock key={width} width={width} height={38} radius={radii.pill} />
            ))}
          </Row>
        </Skeleton>
      )}
      {!isLoading && !activeZones && (
        <Banner tone="neutral" message={t('onboarding.zonesFailed')} onPress={refetch} />
      )}
      {activeZones && (
        <>
          <ChipGroup label={t('onboarding.zone')}>
            {zones.map((zone) => (
              <Chip
                key={zone}
                label={zone}
                icon="location-outline"
                isSelected={zone === value}
                onPress={() => onChange(zone)}
              />
            ))}
          </ChipGroup>
          <FieldError error={error} />
          {!error && (
            <Text variant="caption" color="textSecondary">
              {t('onboarding.zoneHint')}
            </Text>
          )}
        </>
      )}
    </Column>
  );
}

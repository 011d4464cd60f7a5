import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toCancunDate } from '@domain/calendar';
import { getWeekdayName } from '@domain/date-format';
import { formatDuration } from '@domain/product';
import { capitalizeText } from '@domain/text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useLocale } from '@/hooks/use-locale';
import { useNow } from '@/hooks/use-now';
import type { Product } from '@/store/api/catalog';
import { ProductSection } from './product-section';

const MAX_CLOSED_DATE_COUNT = 6;
const NAMED_LANGUAGES = ['es', 'en', 'fr', 'de', 'it', 'pt'] as const;

interface DetailProps {
  icon: IconName;
  title: string;
  /** The detail is omitted when every line is empty. */
  lines: (string | false | null)[];
}

function Detail({ icon, title, lines }: DetailProps) {
  const text = lines.filter(Boolean).join('\n');
  if (text === '') return null;
  return (
    <Row accessible gap="md" align="flex-start">
      <Icon name={icon} color="primary" />
      <Column fill>
        <Text weight="semibold">{title}</Text>
        <Text color="neutral">{text}</Text>
      </Column>
    </Row>
  );
}

export function BookingDetails({ product }: { product: Product }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDate } = useDateFormat();
  const today = toCancunDate(useNow());
  const { operatingDaysOfWeek, cutoffMinutes, minimumAge, maximumChildAge } = product;

  const operatingDays =
    operatingDaysOfWeek.length === 7
      ? t('catalog.product.everyDay')
      : capitalizeText(operatingDaysOfWeek.map((day) => getWeekdayName(day, locale)).join(', '));
  const closedDates = product.closedDates
    .filter((date) => date >= today)
    .slice(0, MAX_CLOSED_DATE_COUNT)
    .map((date) => formatDate(date, 'dayMonth'));
  const languages = product.languages.map((code) => {
    const namedLanguage = NAMED_LANGUAGES.find((language) => language === code);
    return namedLanguage ? t(`catalog.spokenLanguage.${namedLanguage}`) : code.toUpperCase();
  });

  return (
    <ProductSection title={t('catalog.product.goodToKnow')}>
      <Card style={styles.card}>
        <Detail
          icon="calendar-outline"
          title={t('catalog.product.schedule')}
          lines={[operatingDays, product.slots.join(' · ')]}
        />
        <Detail
          icon="ban-outline"
          title={t('catalog.product.closedDates')}
          lines={[closedDates.join(', ')]}
        />
        <Detail
          icon="hourglass-outline"
          title={t('catalog.product.cutoff')}
          lines={[
            cutoffMinutes > 0 &&
              t('catalog.product.cutoffValue', { duration: formatDuration(cutoffMinutes) }),
          ]}
        />
        <Detail
          icon="people-outline"
          title={t('catalog.product.ages')}
          lines={[
            !!minimumAge && t('catalog.product.minimumAge', { age: minimumAge }),
            !!maximumChildAge && t('catalog.product.childPriceAge', { age: maximumChildAge }),
          ]}
        />
        <Detail
          icon="happy-outline"
          title={t('catalog.filters.tags')}
          lines={[product.tags.map((tag) => t(`catalog.tag.${tag}`)).join(' · ')]}
        />
        <Detail
          icon="language-outline"
          title={t('catalog.product.languages')}
          lines={[capitalizeText(languages.join(', '))]}
        />
        <Detail
          icon="refresh-outline"
          title={t('catalog.product.cancellationPolicy')}
          lines={[product.cancellationPolicy]}
        />
      </Card>
    </ProductSection>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });

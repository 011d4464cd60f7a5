import { useTranslation } from 'react-i18next';
import type { TeamChangeType } from '@domain/team';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { BadgeColor } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import type { TeamChange } from '@/store/api/team';

const BADGES: Record<TeamChangeType, { icon: IconName; color: BadgeColor }> = {
  created: { icon: 'people', color: 'blue' },
  renamed: { icon: 'pencil', color: 'pink' },
  splits_changed: { icon: 'pie-chart', color: 'blue' },
  member_joined: { icon: 'person-add', color: 'green' },
  member_left: { icon: 'exit', color: 'orange' },
  member_removed: { icon: 'person-remove', color: 'orange' },
  ownership_transferred: { icon: 'key', color: 'green' },
  dissolved: { icon: 'trash', color: 'orange' },
};

function formatPercentChange(fromPercent: number | null, toPercent: number | null): string {
  return fromPercent === null ? `${toPercent}%` : `${fromPercent}% → ${toPercent ?? 0}%`;
}

export function TeamChangeCard({ change }: { change: TeamChange }) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const formatName = (name: string) => name || t('team.formerPartner');
  return (
    <Card>
      <Row gap="md" accessible tabIndex={0}>
        <IconBadge {...BADGES[change.type]} size={40} />
        <Column fill>
          <Text weight="semibold">
            {t(`team.history.${change.type}`, {
              actorName: formatName(change.actorName),
              subjectName: formatName(change.subjectName),
              teamName: change.teamName,
            })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatInstant(change.createdAt)}
          </Text>
        </Column>
      </Row>
      {change.splitChanges.map(({ userId, name, fromPercent, toPercent }) => (
        <DetailRow
          key={userId}
          label={formatName(name)}
          value={formatPercentChange(fromPercent, toPercent)}
        />
      ))}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFirstName } from '@domain/text';
import { Avatar } from '@/components/ui/avatar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useMe } from '@/store/api/account';
import { formatExampleShare, type NamedSplit } from '@/utils/team-splits';
import { getMemberColors } from './member-colors';

interface SplitRowProps {
  split: NamedSplit;
  /** The position in the split bar. */
  index: number;
  /** Replaces the percentage on the right. It moves under the name when both do not fit. */
  children?: ReactNode;
}

/** A member with their part of an example commission. */
export function SplitRow({ split, index, children }: SplitRowProps) {
  const { t } = useTranslation();
  const isCurrentPartner = useMe().id === split.userId;
  return (
    <Row wrap gap="xs" justify="flex-end" style={styles.row}>
      <Row gap="md" style={styles.member}>
        <Avatar name={split.name} tone={getMemberColors(index).tone} />
        <Column fill>
          <Text variant="label">
            {isCurrentPartner ? t('team.you', { name: getFirstName(split.name) }) : split.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('team.exampleShare', formatExampleShare(split.splitPercent))}
          </Text>
        </Column>
      </Row>
      {children ?? <Text variant="heading">{`${split.splitPercent}%`}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  member: { flexGrow: 1, flexBasis: 150 },
});

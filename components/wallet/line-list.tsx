import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/amount';
import { PagedList } from '@/components/ui/paged-list';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import type { Lines } from '@/store/api/wallet';
import { CoveredWallet } from './covered-wallet';
import { LinesSkeleton } from './wallet-skeletons';

interface LineListProps<Line> {
  lines: Lines<Line>;
  /** Names the total. */
  label: string;
  explanation: string;
  renderLine: (line: Line) => ReactElement;
  getHeading?: (line: Line) => string;
  urgentHeadings?: string[];
  emptyState: ReactNode;
}

/** A total above the lines that add up to it. */
export function LineList<Line extends { id: string }>({
  lines: { query, totalMxn = 0 },
  label,
  explanation,
  renderLine,
  ...listProps
}: LineListProps<Line>) {
  const { isCommissionHidden } = useCommissionVisibility();
  if (isCommissionHidden) return <CoveredWallet />;

  const header = (
    <Column accessible style={styles.total}>
      <Text weight="medium" color="primaryText">
        {label}
      </Text>
      <Amount amountMxn={totalMxn} variant="amount" />
      <Text variant="caption" color="neutral">
        {explanation}
      </Text>
    </Column>
  );
  return (
    <PagedList
      {...listProps}
      query={query}
      renderItem={renderLine}
      header={query.data?.length ? header : undefined}
      skeleton={<LinesSkeleton />}
    />
  );
}

const styles = StyleSheet.create({
  total: {
    marginBottom: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.featured,
    backgroundColor: colors.primaryWash,
  },
});

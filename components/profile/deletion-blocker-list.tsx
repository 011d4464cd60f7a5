import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@domain/money';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useCommissionVisibility } from '@/hooks/use-commission-visibility';
import type { DeletionBlockers } from '@/store/api/account-deletion';

export function DeletionBlockerList({ blockers }: { blockers: DeletionBlockers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCommissionHidden } = useCommissionVisibility();
  const { openSaleCount, owedMxn, teamMemberCount } = blockers;
  const openTab = (screen: 'Sales' | 'Wallet') =>
    navigation.navigate('Tabs', { screen }, { pop: true });
  return (
    <ListGroup>
      {openSaleCount > 0 && (
        <ListRow
          icon="receipt"
          title={t('accountDeletion.openSales', { count: openSaleCount })}
          subtitle={t('accountDeletion.openSalesHint')}
          onPress={() => openTab('Sales')}
        />
      )}
      {owedMxn > 0 && (
        <ListRow
          icon="wallet"
          badgeColor="green"
          title={
            isCommissionHidden
              ? t('accountDeletion.owedHidden')
              : t('accountDeletion.owed', { amount: formatMoney(owedMxn) })
          }
          subtitle={t('accountDeletion.owedHint')}
          onPress={() => openTab('Wallet')}
        />
      )}
      {teamMemberCount > 0 && (
        <ListRow
          icon="people"
          badgeColor="pink"
          title={t('accountDeletion.teamMembers', { count: teamMemberCount })}
          subtitle={t('accountDeletion.teamMembersHint')}
          onPress={() => navigation.navigate('Team')}
        />
      )}
    </ListGroup>
  );
}

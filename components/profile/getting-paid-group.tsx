import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getClabeLastDigits } from '@domain/clabe';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { formatAccount } from '@/components/wallet/format-account';
import { useMe } from '@/store/api/account';
import { type PayoutProfile, usePayoutProfile } from '@/store/api/payout-profile';
import { useReceivedInvitations } from '@/store/api/team';

/** A row shows no value while its data is unavailable; the screen that it opens explains why. */
export function GettingPaidGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { teamName } = useMe();
  const { data: payoutProfile } = usePayoutProfile();
  const { data: invitations = [] } = useReceivedInvitations();
  const invitationCount = invitations.filter(({ state }) => state === 'invited').length;
  const soloLabel =
    invitationCount > 0
      ? t('profile.invitations', { count: invitationCount })
      : t('profile.noTeam');

  function describeAccount({ clabe, bankName }: PayoutProfile) {
    if (!clabe) return t('profile.addClabe');
    return formatAccount({ bankName, lastDigits: getClabeLastDigits(clabe) }, t);
  }

  function describeTaxData({ wantsCfdi, missingCfdiFields }: PayoutProfile) {
    if (!wantsCfdi) return t('profile.taxOptional');
    return t(missingCfdiFields.length > 0 ? 'profile.taxIncomplete' : 'profile.taxComplete');
  }

  return (
    <ListGroup title={t('profile.gettingPaid')}>
      <ListRow
        icon="card"
        title={t('profile.payoutAccount')}
        value={payoutProfile && describeAccount(payoutProfile)}
        onPress={() => navigation.navigate('PayoutAccount')}
      />
      <ListRow
        icon="document-text"
        badgeColor="orange"
        title={t('profile.taxData')}
        value={payoutProfile && describeTaxData(payoutProfile)}
        onPress={() => navigation.navigate('TaxData')}
      />
      <ListRow
        icon="people"
        badgeColor="green"
        title={t('profile.team')}
        value={teamName ?? soloLabel}
        onPress={() => navigation.navigate('Team')}
      />
    </ListGroup>
  );
}

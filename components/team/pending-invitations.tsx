import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Pill } from '@/components/ui/pill';
import { SectionHeader } from '@/components/ui/section-header';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes } from '@/constants/theme';
import { useIsCompactWidth } from '@/hooks/use-is-compact-width';
import {
  type Team,
  type TeamInvitation,
  useResendInvitation,
  useRevokeInvitation,
} from '@/store/api/team';
import { getMemberPercent } from '@/utils/team-splits';
import { showToast } from '@/utils/toast';
import { MutationSheet } from './mutation-sheet';

interface InvitationCardProps {
  invitation: TeamInvitation;
  ownerPercent: number;
  onPress: () => void;
}

function InvitationCard({ invitation, ownerPercent, onPress }: InvitationCardProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactWidth();
  const isTooLarge = invitation.splitPercent > ownerPercent;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <View style={styles.icon}>
          <Icon name="mail-outline" color="neutral" />
        </View>
        <Column fill>
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {invitation.email}
          </Text>
          <Text variant="caption" color={isTooLarge ? 'danger' : 'textSecondary'}>
            {t(isTooLarge ? 'team.pending.offerTooLarge' : 'team.pending.offer', {
              percent: invitation.splitPercent,
            })}
          </Text>
        </Column>
        {!isCompact && <Pill tone="warning" label={t('team.pending.state')} />}
      </Row>
    </Card>
  );
}

/** The owner's open invitations, each with resend and revoke, and the way to send another. */
export function PendingInvitations({ team }: { team: Team }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resendInvitation = useResendInvitation();
  const revokeInvitation = useRevokeInvitation();
  // It outlives `openSheet`, so that a closing sheet keeps its text.
  const [selected, setSelected] = useState({ id: '', email: '' });
  const [openSheet, setOpenSheet] = useState<'menu' | 'revoke' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function runAction(action: 'resend' | 'revoke') {
    if (action === 'revoke') return setOpenSheet('revoke');
    resendInvitation.mutate(selected.id, {
      onSuccess: () => showToast({ tone: 'success', title: t('team.pending.resent') }),
    });
  }

  return (
    <Column gap="md">
      {team.invitations.length > 0 && <SectionHeader title={t('team.pending.title')} />}
      {team.invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          ownerPercent={getMemberPercent(team, team.ownerId)}
          onPress={() => {
            setSelected(invitation);
            setOpenSheet('menu');
          }}
        />
      ))}
      <Button
        variant={team.members.length === 1 && team.invitations.length === 0 ? 'primary' : 'outline'}
        icon="add"
        label={t('team.invite.action')}
        onPress={() => navigation.navigate('TeamInvite')}
      />
      <OptionSheet
        isOpen={openSheet === 'menu'}
        title={t('team.pending.menuTitle')}
        options={[
          {
            value: 'resend',
            title: t('team.pending.resend'),
            subtitle: selected.email,
            icon: 'paper-plane',
          },
          {
            value: 'revoke',
            title: t('team.pending.revoke'),
            icon: 'close',
            badgeColor: 'orange',
            titleColor: 'danger',
          },
        ]}
        onSelect={runAction}
        onClose={closeSheet}
      />
      <MutationSheet
        isOpen={openSheet === 'revoke'}
        title={t('team.pending.revokeTitle')}
        message={t('team.pending.revokeMessage', { email: selected.email })}
        confirmLabel={t('team.pending.revoke')}
        cancelLabel={t('team.pending.keep')}
        isDestructive
        mutation={revokeInvitation}
        variables={selected.id}
        successMessage={t('team.pending.revoked')}
        onClose={closeSheet}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.neutralTint,
  },
});

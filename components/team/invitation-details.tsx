import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { PageTitle } from '@/components/ui/page-title';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { ReceivedInvitation } from '@/store/api/team';
import { formatExampleShare } from '@/utils/team-splits';
import { SplitBar } from './split-bar';
import { SplitRow } from './split-row';

/** An open invitation: what keeps it from being accepted, the pooling rule and the resulting split. */
export function InvitationDetails({ invitation }: { invitation: ReceivedInvitation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { teamName, ownerName, splitPercent, blockReason, resultingSplits } = invitation;
  return (
    <>
      <PageTitle
        title={teamName}
        subtitle={t('team.received.invitedBy', { ownerName, percent: splitPercent })}
      />
      {blockReason === 'kyc_required' ? (
        <Banner
          tone="warning"
          message={t('team.intro.verifyFirst')}
          onPress={() => navigation.navigate('Identity')}
        />
      ) : (
        blockReason && <Banner tone="warning" message={t(`errors.${blockReason}`)} />
      )}
      <Banner
        tone="primary"
        icon="people"
        title={t('team.received.poolingTitle')}
        message={t('team.received.poolingMessage', formatExampleShare(splitPercent))}
      />
      {resultingSplits.length > 0 && (
        <Column gap="md">
          <SectionHeader title={t('team.received.splitTitle')} />
          <SplitBar splits={resultingSplits} />
          <Card>
            {resultingSplits.map((split, index) => (
              <SplitRow key={split.userId} split={split} index={index} />
            ))}
          </Card>
        </Column>
      )}
      <Text variant="caption" color="textSecondary">
        {t('team.received.terms')}
      </Text>
    </>
  );
}

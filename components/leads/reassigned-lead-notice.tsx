import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { EmptyState } from '@/components/ui/empty-state';
import { copyText } from '@/utils/external-actions';
import { useNoteDraft } from './use-note-draft';

/** Replaces a lead that the server no longer gives to this partner. An unsaved note can be copied. */
export function ReassignedLeadNotice({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft] = useNoteDraft(leadId);
  return (
    <>
      {draft !== '' && (
        <Banner
          tone="warning"
          icon="copy-outline"
          title={t('leads.note.draftToCopy')}
          message={draft}
          onPress={() => copyText(draft, t('leads.note.copied'))}
        />
      )}
      <EmptyState
        icon="swap-horizontal"
        title={t('leads.reassignedTitle')}
        message={t('leads.reassignedMessage')}
        action={{
          label: t('leads.backToLeads'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Leads' }, { pop: true }),
        }}
      />
    </>
  );
}

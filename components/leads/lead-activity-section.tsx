import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import type { LeadDetail } from '@/store/api/leads';
import { LeadTimeline } from './lead-timeline';
import { NoteCard } from './note-card';
import { SectionPlaceholder } from './section-placeholder';
import { useNoteDraft } from './use-note-draft';

interface LeadActivitySectionProps {
  leadId: string;
  query: UseQueryResult<LeadDetail>;
  onAddNote: () => void;
}

export function LeadActivitySection({ leadId, query, onAddNote }: LeadActivitySectionProps) {
  const { t } = useTranslation();
  const [draft] = useNoteDraft(leadId);
  const notes = query.data?.activities.filter((activity) => activity.type === 'note');

  return (
    <Column gap="md">
      <SectionHeader
        title={t('leads.activity.title')}
        action={{ label: t('leads.note.add'), onPress: onAddNote }}
      />
      {draft !== '' && (
        <Banner
          tone="warning"
          icon="create"
          title={t('leads.note.draft')}
          message={draft}
          onPress={onAddNote}
        />
      )}
      {notes?.map((note) => (
        <NoteCard key={note.id} leadId={leadId} note={note} />
      ))}
      {query.data ? (
        <LeadTimeline activities={query.data.activities} />
      ) : (
        <SectionPlaceholder query={query} skeleton={<SkeletonBlock height={20} />} />
      )}
    </Column>
  );
}

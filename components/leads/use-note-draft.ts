import { definePartnerValue } from '@/store/partner-values';

const draftsValue = definePartnerValue<Record<string, string>>('leadNoteDrafts', {});

/** A lead's unsaved note. It survives a closed sheet, a failed save and a restart. */
export function useNoteDraft(leadId: string) {
  const draft = draftsValue.useValue()[leadId] ?? '';
  const setDraft = (text: string) => {
    const drafts = { ...draftsValue.get(), [leadId]: text };
    if (text === '') delete drafts[leadId];
    draftsValue.set(drafts);
  };
  return [draft, setDraft] as const;
}

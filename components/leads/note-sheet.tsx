import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_NOTE_LENGTH, parseNote } from '@domain/lead';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useAddNote } from '@/store/api/leads';
import { getErrorMessage, getFieldErrorMessage } from '@/utils/error-message';
import { playSuccessHaptic } from '@/utils/haptics';
import { useNoteDraft } from './use-note-draft';

/** A sheet dismisses the keyboard as it opens, so the input takes focus once it has slid in. */
const FOCUS_DELAY_MS = 500;

interface NoteSheetProps {
  leadId: string;
  onClose: () => void;
}

function NoteForm({ leadId, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useNoteDraft(leadId);
  const [fieldError, setFieldError] = useState<string>();
  const addNote = useAddNote(leadId, { onSaved: () => setDraft('') });
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const saveNote = () => {
    const note = parseNote(draft);
    if ('errorCode' in note) return setFieldError(getFieldErrorMessage(note.errorCode));
    addNote.mutate(note.value, {
      onSuccess() {
        playSuccessHaptic();
        onClose();
      },
    });
  };

  return (
    <>
      <TextField
        ref={inputRef}
        multiline
        label={t('leads.note.label')}
        hint={t('leads.note.hint')}
        placeholder={t('leads.note.placeholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={draft}
        error={fieldError}
        onChangeText={(text) => {
          setFieldError(undefined);
          setDraft(text);
        }}
      />
      {addNote.error && <Banner tone="danger" message={getErrorMessage(addNote.error)} />}
      <Button label={t('leads.note.save')} isPending={addNote.isPending} onPress={saveNote} />
    </>
  );
}

export function NoteSheet(props: NoteSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={t('leads.note.add')} onClose={props.onClose}>
      <NoteForm {...props} />
    </Sheet>
  );
}

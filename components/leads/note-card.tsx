import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { type LeadActivity, useDeleteNote } from '@/store/api/leads';

export function NoteCard({ leadId, note }: { leadId: string; note: LeadActivity }) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const deleteNote = useDeleteNote(leadId);
  const [isConfirming, setConfirming] = useState(false);

  return (
    <Row align="flex-start" style={styles.card}>
      <Column fill gap="xs">
        <Text selectable>{note.text}</Text>
        <Text variant="caption" color="textSecondary">
          {`${t('leads.activity.note')} · ${formatInstant(note.createdAt)}`}
        </Text>
      </Column>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        label={t('leads.note.delete')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('leads.note.deleteTitle')}
        message={note.text ?? ''}
        confirmLabel={t('leads.note.delete')}
        isPending={deleteNote.isPending}
        error={deleteNote.error}
        onConfirm={() => deleteNote.mutate(note.id)}
        onClose={() => setConfirming(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
});

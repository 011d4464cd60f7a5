import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { colors } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { type Lead, useUpdateLead } from '@/store/api/leads';
import { getErrorMessage } from '@/utils/error-message';
import { playSuccessHaptic } from '@/utils/haptics';
import { listFollowUpPresets } from './follow-up-presets';
import { FollowUpTimeForm } from './follow-up-time-form';

export function FollowUpSheet({ lead, onClose }: { lead: Lead; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const updateLead = useUpdateLead(lead.id, { hasInlineError: true });
  const [now] = useState(() => new Date());
  const [isCustomTime, setCustomTime] = useState(false);
  const pendingValue = updateLead.isPending ? updateLead.variables.followUpAt : undefined;

  const saveFollowUp = (followUpAt: Date | null) => {
    if (updateLead.isPending) return;
    updateLead.mutate(
      { followUpAt: followUpAt && followUpAt.toISOString() },
      {
        onSuccess() {
          playSuccessHaptic();
          onClose();
        },
      },
    );
  };

  return (
    <Sheet isOpen title={t('leads.followUp.title')} onClose={onClose}>
      {updateLead.error && <Banner tone="danger" message={getErrorMessage(updateLead.error)} />}
      {isCustomTime ? (
        <FollowUpTimeForm now={now} isPending={updateLead.isPending} onSubmit={saveFollowUp} />
      ) : (
        <ListGroup>
          {listFollowUpPresets(lead.arrivalDate, now).map(({ name, followUpAt }) => (
            <ListRow
              key={name}
              title={t(`leads.followUp.${name}`)}
              subtitle={formatInstant(followUpAt)}
              accessory={
                pendingValue === followUpAt.toISOString() && (
                  <ActivityIndicator color={colors.primary} aria-hidden />
                )
              }
              onPress={() => saveFollowUp(followUpAt)}
            />
          ))}
          <ListRow
            title={t('leads.followUp.custom')}
            titleColor="primary"
            onPress={() => setCustomTime(true)}
          />
        </ListGroup>
      )}
      {lead.followUpAt && (
        <Button
          variant="dangerText"
          label={t('leads.followUp.remove')}
          isPending={pendingValue === null}
          onPress={() => saveFollowUp(null)}
        />
      )}
    </Sheet>
  );
}

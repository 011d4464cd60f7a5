import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LOST_REASON_CODES,
  type LostReasonCode,
  MAX_LOST_REASON_LENGTH,
  parseLostReason,
} from '@domain/lead';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useUpdateLead } from '@/store/api/leads';
import { getErrorMessage } from '@/utils/error-message';

interface LostSheetProps {
  leadId: string;
  onClose: () => void;
}

function LostForm({ leadId, onClose }: LostSheetProps) {
  const { t } = useTranslation();
  const updateLead = useUpdateLead(leadId, { hasInlineError: true });
  const [reasonCode, setReasonCode] = useState<LostReasonCode | null>(null);
  const [reasonText, setReasonText] = useState('');
  const [hasSubmitted, setSubmitted] = useState(false);
  const reason = parseLostReason(reasonCode ?? reasonText);

  const submitReason = () => {
    setSubmitted(true);
    if ('errorCode' in reason) return;
    updateLead.mutate({ state: 'lost', lostReason: reason.value }, { onSuccess: onClose });
  };

  return (
    <>
      <ChipGroup label={t('leads.lost.title')}>
        {LOST_REASON_CODES.map((code) => (
          <Chip
            key={code}
            label={t(`leads.lost.reasons.${code}`)}
            isSelected={code === reasonCode}
            onPress={() => setReasonCode(code)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t('leads.lost.other')}
        value={reasonCode ? '' : reasonText}
        maxLength={MAX_LOST_REASON_LENGTH}
        returnKeyType="done"
        error={hasSubmitted && 'errorCode' in reason ? t('leads.lost.chooseReason') : undefined}
        onFocus={() => setReasonCode(null)}
        onChangeText={(text) => {
          setReasonCode(null);
          setReasonText(text);
        }}
      />
      {updateLead.error && <Banner tone="danger" message={getErrorMessage(updateLead.error)} />}
      <Button
        label={t('leads.lost.confirm')}
        isPending={updateLead.isPending}
        onPress={submitReason}
      />
    </>
  );
}

export function LostSheet(props: LostSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen title={t('leads.lost.title')} onClose={props.onClose}>
      <LostForm {...props} />
    </Sheet>
  );
}

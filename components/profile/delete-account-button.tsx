import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReauthenticationSheet } from '@/components/auth/reauthentication-sheet';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useMe } from '@/store/api/account';
import { useDeleteAccount } from '@/store/api/account-deletion';
import { hasErrorCode } from '@/store/api/api-error';
import { getErrorMessage } from '@/utils/error-message';
import { showToast } from '@/utils/toast';

export function DeleteAccountButton({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const { email } = useMe();
  const deletion = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<'confirmation' | 'reauthentication' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function deleteAccount() {
    closeSheet();
    deletion.mutate(undefined, {
      onError(error) {
        if (hasErrorCode(error, 'reauthentication_required')) setOpenSheet('reauthentication');
        else showToast({ tone: 'danger', title: getErrorMessage(error) });
      },
    });
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('accountDeletion.action')}
        isDisabled={isDisabled}
        isPending={deletion.isPending}
        onPress={() => setOpenSheet('confirmation')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'confirmation'}
        isDestructive
        title={t('accountDeletion.confirmTitle')}
        message={t('accountDeletion.confirmMessage', { email })}
        confirmLabel={t('accountDeletion.confirm')}
        onConfirm={deleteAccount}
        onClose={closeSheet}
      />
      <ReauthenticationSheet
        isOpen={openSheet === 'reauthentication'}
        onClose={closeSheet}
        onVerified={deleteAccount}
      />
    </>
  );
}

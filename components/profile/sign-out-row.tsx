import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useSignOut } from '@/store/api/account';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out"
        badgeColor="orange"
        title={t('common.signOut')}
        onPress={() => setSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('common.signOut')}
        isPending={signOut.isPending}
        onConfirm={signOut.mutate}
        onClose={() => setSheetOpen(false)}
      />
    </>
  );
}

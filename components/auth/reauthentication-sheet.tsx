import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMe, useReauthenticate, useRequestReauthenticationCode } from '@/store/api/account';
import { getErrorMessage } from '@/utils/error-message';
import { CodeEntry } from './code-entry';

interface ReauthenticationSheetProps {
  /** Open it when a request fails with `reauthentication_required`. */
  isOpen: boolean;
  onClose: () => void;
  /** Repeat the refused request in it. */
  onVerified: () => void;
}

/** Mails a code when it opens, and asks for it. */
export function ReauthenticationSheet({ isOpen, onClose, onVerified }: ReauthenticationSheetProps) {
  const { t } = useTranslation();
  const { email } = useMe();
  const {
    mutate: requestCode,
    error: requestError,
    reset: clearRequestError,
  } = useRequestReauthenticationCode();
  // A separate mutation, because CodeEntry shows its failure.
  const { mutateAsync: requestAnotherCode } = useRequestReauthenticationCode();
  const { mutateAsync: reauthenticate } = useReauthenticate();

  useEffect(() => {
    if (isOpen) requestCode();
  }, [isOpen, requestCode]);

  async function verifyCode(code: string) {
    await reauthenticate(code);
    onClose();
    onVerified();
  }

  function resendCode() {
    clearRequestError();
    return requestAnotherCode();
  }

  return (
    <Sheet isOpen={isOpen} title={t('auth.reauthenticationTitle')} onClose={onClose}>
      {requestError ? (
        <Banner tone="danger" message={getErrorMessage(requestError)} />
      ) : (
        <Text color="neutral">{t('auth.codeSentTo', { email })}</Text>
      )}
      <CodeEntry
        verifyCode={verifyCode}
        resendCode={resendCode}
        hasRequestFailed={requestError !== null}
      />
    </Sheet>
  );
}

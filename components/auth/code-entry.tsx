import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { ApiError } from '@/store/api/api-error';
import { getErrorMessage } from '@/utils/error-message';
import { showToast } from '@/utils/toast';
import { CODE_LENGTH, readCode } from './read-code';

const RESEND_DELAY_MS = 30_000;
const MAX_PASTE_LENGTH = 500;

const isTransientError = (error: unknown) => error instanceof ApiError && error.isTransient;

interface CodeEntryProps {
  verifyCode: (code: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
  /** No code is on its way, so the resend needs no countdown. */
  hasRequestFailed?: boolean;
}

/** Six cells that submit when they are full, and a resend button with a countdown. */
export function CodeEntry({ verifyCode, resendCode, hasRequestFailed }: CodeEntryProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [isVerifying, setVerifying] = useState(false);
  const isRefused = error !== undefined && !isTransientError(error);
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState<Date | null>(now);
  const waitSeconds =
    sentAt && !hasRequestFailed
      ? Math.ceil((sentAt.getTime() + RESEND_DELAY_MS - now.getTime()) / 1000)
      : 0;

  async function submitCode(fullCode: string) {
    setError(undefined);
    setVerifying(true);
    await verifyCode(fullCode).catch((failure: unknown) => {
      setError(failure);
      AccessibilityInfo.announceForAccessibility(getErrorMessage(failure));
      // After a lost connection the code may still be right, so it stays for a retry.
      if (!isTransientError(failure)) setCode('');
    });
    setVerifying(false);
  }

  function changeCode(text: string) {
    if (isVerifying) return;
    const digits = readCode(text, code);
    setCode(digits);
    if (digits.length === CODE_LENGTH) void submitCode(digits);
  }

  function requestAnotherCode() {
    setError(undefined);
    setSentAt(now);
    resendCode().then(
      () => showToast({ tone: 'success', title: t('auth.codeResent') }),
      (failure: unknown) => {
        setError(failure);
        setSentAt(null);
      },
    );
  }

  return (
    <Column gap="md">
      <CodeField
        autoFocus
        aria-label={t('auth.codeLabel')}
        value={code}
        onChangeText={changeCode}
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        // The library hides the caret, and a phone then offers no Paste menu.
        caretHidden={false}
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        rootStyle={styles.cells}
        textInputStyle={styles.hiddenInput}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, isRefused && styles.invalid, isFocused && styles.focused]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {symbol}
            </Text>
          </View>
        )}
      />
      <FieldError error={error ? getErrorMessage(error) : undefined} />
      {isVerifying && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />
      )}
      {!!error && code.length === CODE_LENGTH && (
        <Button label={t('common.retry')} onPress={() => submitCode(code)} />
      )}
      <Button
        variant="text"
        label={waitSeconds > 0 ? t('auth.resendIn', { seconds: waitSeconds }) : t('auth.resend')}
        isDisabled={waitSeconds > 0}
        onPress={requestAnotherCode}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  hiddenInput: { color: colors.transparent },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 58,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});

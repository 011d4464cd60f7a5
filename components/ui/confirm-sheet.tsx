import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { getErrorMessage } from '@/utils/error-message';
import { Banner } from './banner';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  /** The consequence, in plain words. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isPending,
  error,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text variant="input" color="neutral" style={styles.message}>
        {message}
      </Text>
      {children}
      {error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={sheet.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.xs } });

import * as Clipboard from 'expo-clipboard';
import { Linking } from 'react-native';
import { buildWhatsAppUrl } from '@domain/phone';
import { i18n } from '@/i18n';
import { playSuccessHaptic } from './haptics';
import { showToast } from './toast';

export async function copyText(text: string, confirmation: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  playSuccessHaptic();
  showToast({ tone: 'success', title: confirmation });
}

/** Resolves to false when no app on the phone opens `url`. */
export function tryOpenUrl(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

/** Opens WhatsApp with `text`. When that fails it copies `text`, says so and resolves to false. */
export async function openWhatsApp(phone: string, text: string): Promise<boolean> {
  if (await tryOpenUrl(buildWhatsAppUrl(phone, text))) return true;
  await Clipboard.setStringAsync(text);
  showToast({
    tone: 'danger',
    title: i18n.t('common.whatsAppFailed'),
    message: i18n.t('common.messageCopied'),
  });
  return false;
}

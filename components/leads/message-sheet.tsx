import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LOCALES } from '@domain/locale';
import { getFirstName } from '@domain/text';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { Product } from '@/store/api/catalog';
import type { Lead } from '@/store/api/leads';
import { getDefaultTemplate, TEXT_TEMPLATES, useContactLead } from './use-contact-lead';
import { useProductMessage } from './use-product-message';

interface MessageSheetProps {
  lead: Lead;
  /** Each gets a template of its own. */
  products: Product[];
  /** Sends this product, with no choice of template. */
  fixedProduct?: Product;
  onClose: () => void;
}

export function MessageSheet({ lead, products, fixedProduct, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  const { buildMessage, sendWhatsApp, sendSms } = useContactLead(lead);
  const [locale, setLocale] = useState(lead.locale);
  const [template, setTemplate] = useState(getDefaultTemplate(lead));
  const [product, setProduct] = useState(fixedProduct);
  const productMessage = useProductMessage(lead, product, locale);
  const text = productMessage.text ?? buildMessage(template, locale);

  const sendWith = (send: (text: string) => Promise<void>) => {
    onClose();
    void send(text);
  };

  return (
    <Sheet
      isOpen
      title={t('leads.message.title', { name: getFirstName(lead.name) })}
      onClose={onClose}
    >
      {!fixedProduct && (
        <View role="radiogroup" aria-label={t('leads.message.choose')} style={styles.templates}>
          {TEXT_TEMPLATES.map((name) => (
            <Chip
              key={name}
              label={t(`leads.message.${name}`)}
              isSelected={!product && name === template}
              onPress={() => {
                setTemplate(name);
                setProduct(undefined);
              }}
            />
          ))}
          {products.map((option) => (
            <Chip
              key={option.id}
              icon="pricetag-outline"
              label={option.name}
              isSelected={option.id === product?.id}
              onPress={() => setProduct(option)}
            />
          ))}
        </View>
      )}
      <View style={styles.preview}>
        <Text style={styles.bubble}>{text}</Text>
        <Text variant="caption" color="textSecondary" align="right">
          {t('leads.message.editHint')}
        </Text>
      </View>
      <SegmentedControl
        label={t('leads.message.language')}
        options={LOCALES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={locale}
        onChange={setLocale}
      />
      <Button
        icon="logo-whatsapp"
        label={t('leads.message.openWhatsApp')}
        isPending={productMessage.isLoading}
        onPress={() => sendWith(sendWhatsApp)}
      />
      <Button
        variant="text"
        label={t('leads.message.sendSms')}
        isDisabled={productMessage.isLoading}
        onPress={() => sendWith(sendSms)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  templates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  preview: { gap: spacing.xs, paddingLeft: spacing.xxl },
  bubble: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
});

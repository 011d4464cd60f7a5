import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LOCALES } from '@domain/locale';
import { getFirstName } from '@domain/text';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SheetBody } from '@/components/ui/sheet-body';
import { SheetFrame } from '@/components/ui/sheet-frame';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import type { Product } from '@/store/api/catalog';
import type { Lead } from '@/store/api/leads';
import { getDefaultTemplate, listTemplates } from './message-templates';
import { useContactLead } from './use-contact-lead';
import { useProductMessage } from './use-product-message';

interface MessageSheetProps {
  lead: Lead;
  /** Each gets a template of its own. */
  products: Product[];
  /** Sends this product, with no choice of template. */
  fixedProduct?: Product;
  onClose: () => void;
}

function MessageForm({ lead, products, fixedProduct, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  const { buildMessage, sendWhatsApp, sendSms } = useContactLead(lead);
  const [locale, setLocale] = useState(lead.locale);
  const [template, setTemplate] = useState(getDefaultTemplate(lead));
  const [product, setProduct] = useState(fixedProduct);
  const productMessage = useProductMessage(lead, product, locale);
  const text = productMessage.text ?? buildMessage(template, locale);

  const closeAndSend = (sendText: (text: string) => Promise<void>) => {
    onClose();
    void sendText(text);
  };

  const footer = (
    <Row align="stretch">
      <Button
        variant="outline"
        label={t('leads.message.sms')}
        accessibilityLabel={t('leads.message.sendSms')}
        isDisabled={productMessage.isLoading}
        onPress={() => closeAndSend(sendSms)}
        style={styles.smsButton}
      />
      <Button
        icon="logo-whatsapp"
        label={t('leads.message.openWhatsApp')}
        isPending={productMessage.isLoading}
        onPress={() => closeAndSend(sendWhatsApp)}
        style={styles.whatsAppButton}
      />
    </Row>
  );

  return (
    <SheetBody
      title={t('leads.message.title', { name: getFirstName(lead.name) })}
      onClose={onClose}
      footer={footer}
    >
      {!fixedProduct && (
        <ChipGroup label={t('leads.message.choose')}>
          {listTemplates(lead).map((name) => (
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
        </ChipGroup>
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
    </SheetBody>
  );
}

export function MessageSheet(props: MessageSheetProps) {
  return (
    <SheetFrame onClose={props.onClose}>
      <MessageForm {...props} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs },
  bubble: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
  smsButton: { paddingHorizontal: spacing.xl },
  whatsAppButton: { flex: 1 },
});

import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFieldContext } from '@/components/form/form-context';
import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';
import { useOpenPage } from '@/hooks/use-open-page';

/** Bound to the enclosing `form.AppField`. */
export function ConsentField() {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  const { state, handleChange } = useFieldContext<boolean>();
  const error: string | undefined = state.meta.errors[0];
  const uncheckedColor = error ? 'danger' : 'textSecondary';
  const toggleConsent = () => handleChange(!state.value);
  const privacyLink = (
    <Text role="link" weight="semibold" color="primary" onPress={() => openPage('/privacy')} />
  );
  return (
    <View style={styles.field}>
      <Row gap="none">
        <Touchable
          role="checkbox"
          aria-label={t('identity.consentLabel')}
          aria-checked={state.value}
          onPress={toggleConsent}
          style={styles.checkbox}
        >
          <Icon
            name={state.value ? 'checkbox' : 'square-outline'}
            size={26}
            color={state.value ? 'primary' : uncheckedColor}
          />
        </Touchable>
        <Text role="none" suppressHighlighting onPress={toggleConsent} style={styles.label}>
          <Trans i18nKey="identity.consent" components={{ privacy: privacyLink }} />
        </Text>
      </Row>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -8 },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -10,
  },
  label: { flex: 1 },
});

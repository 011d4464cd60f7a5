import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_SEARCH_LENGTH } from '@domain/input';
import { colors, fonts, radii, sizes, spacing } from '@/constants/theme';
import { Icon } from './icon';
import { Row } from './stack';
import { MAX_FONT_SCALE } from './text';
import { Touchable } from './touchable';

interface SearchFieldProps extends TextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <Touchable
          aria-label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="textSecondary" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.searchField },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 15,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});

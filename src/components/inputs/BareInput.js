import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { colors, fonts, MAX_TEXT_SCALE, sizes } from '../../theme/tokens.js';

/**
 * A TextInput in the app's type. Words are always set in Pretendard, since a
 * change of font at the first Hangul letter would end its composition; only
 * `figures` follow the language.
 */
export function BareInput({ figures, style, ...inputProps }) {
  const { i18n } = useTranslation();
  const figureFonts = i18n.language === 'ko' ? fonts.korean : fonts.latin;
  const fontFamily = figures ? figureFonts.bold : fonts.korean.regular;
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.placeholder}
      style={[styles.input, { fontFamily }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The box around it shows the focus.
  input: {
    minWidth: 0,
    minHeight: sizes.touch,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

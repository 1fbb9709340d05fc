import { Children, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { fontFor } from '../../theme/fontFor.js';
import {
  colors,
  MAX_TEXT_SCALE,
  tones,
  typeScale,
} from '../../theme/tokens.js';

const wordsOf = children =>
  Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');

function inkOf({ color, tone, onBrand }) {
  if (onBrand) {
    return color === colors.secondary ? colors.onBrandSoft : colors.onBrand;
  }
  return tone ? tones[tone].ink : color;
}

/** All text in the app. `variant` is a step of the theme's type scale. */
export const AppText = memo(
  ({
    variant = 'body',
    tone,
    onBrand,
    align,
    grow,
    style,
    children,
    ...textProps
  }) => {
    const { i18n } = useTranslation();
    const { size, line, weight, color } = typeScale[variant];
    const look = {
      fontFamily: fontFor({
        text: wordsOf(children),
        language: i18n.language,
        weight,
      }),
      fontSize: size,
      lineHeight: line,
      color: inkOf({ color, tone, onBrand }),
      textAlign: align,
    };
    return (
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        lineBreakStrategyIOS="hangul-word"
        style={[styles.text, look, grow && styles.grow, style]}
        {...textProps}
      >
        {children}
      </Text>
    );
  },
);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  grow: { flex: 1 },
});

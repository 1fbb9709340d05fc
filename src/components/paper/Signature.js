import { SIGNATURE_VIEW_BOX } from '@dalguji/core/paper/signature.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme/tokens.js';

export function Signature({ path, height = 64 }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('printing.signature.title')}
      style={[styles.frame, { height }]}
    >
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', pointerEvents: 'none' },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, space } from '../../theme/tokens.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { Wordmark } from './Wordmark.js';

function CurveWithRoute() {
  return (
    <View aria-hidden style={styles.route}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 200"
        preserveAspectRatio="none"
      >
        <Path d="M0 0h390v98Q230 216 0 196z" fill={colors.brand} />
        <Path
          d="M0 124Q45 88 84 88c50 0 84 42 138 22s66-46 90-66 50-40 78-38"
          fill="none"
          stroke={colors.slate}
          strokeWidth="2.5"
          strokeDasharray="3 8"
          strokeLinecap="round"
        />
        <Circle cx="84" cy="88" r="7.5" fill={colors.accentSoft} />
        <Circle cx="222" cy="110" r="7.5" fill={colors.accentSoft} />
        <Circle cx="312" cy="44" r="10.5" fill={colors.accent} />
      </Svg>
    </View>
  );
}

function Curve() {
  return (
    <Svg
      width="100%"
      height={32}
      viewBox="0 0 390 32"
      preserveAspectRatio="none"
      aria-hidden
    >
      <Path d="M0 0h390v2Q230 38 0 30z" fill={colors.brand} />
    </Svg>
  );
}

/** The curved navy panel over the screens that come before Home. */
export function BrandPanel({ compact }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const paddingTop = top + (compact ? space.lg : space.xl * 2);
  return (
    <View>
      <Stack style={[styles.panel, { paddingTop }]}>
        <Wordmark large={!compact} />
        {!compact && <AppText onBrand>{t('common.tagline')}</AppText>}
      </Stack>
      {compact ? <Curve /> : <CurveWithRoute />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The overlap hides the hairline that rounding leaves above the curve.
  panel: {
    marginBottom: -1,
    paddingHorizontal: space.xl,
    paddingBottom: space.xs,
    backgroundColor: colors.brand,
  },
  route: { width: '100%', aspectRatio: 390 / 200 },
});

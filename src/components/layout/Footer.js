import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, space } from '../../theme/tokens.js';
import { AppText } from '../text/AppText.js';
import { Stack } from './Stack.js';

/** Holds a screen's main buttons above the home bar. */
export function Footer({ note, children }) {
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  return (
    <Stack gap="sm" style={[styles.footer, { paddingBottom }]}>
      {note ? (
        <AppText variant="secondary" align="center">
          {note}
        </AppText>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.card,
    boxShadow: shadows.footer,
  },
});

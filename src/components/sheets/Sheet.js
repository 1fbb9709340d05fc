import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/useEntrance.js';
import { colors, radius, space } from '../../theme/tokens.js';
import { IconButton } from '../buttons/IconButton.js';
import { Toasts } from '../feedback/Toasts.js';
import { AboveKeyboard } from '../layout/AboveKeyboard.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { Overlay } from './Overlay.js';
import { SheetScroll } from './SheetScroll.js';

function Panel({ title, onClose, footer, scroll = true, tall, children }) {
  const { t } = useTranslation();
  const translateY = useEntrance({ from: 80, to: 0 });
  const place = {
    paddingBottom: useSafeAreaInsets().bottom,
    transform: [{ translateY }],
  };
  return (
    <Animated.View style={[styles.panel, tall && styles.tall, place]}>
      <Row style={styles.head}>
        <AppText role="heading" variant="heading" grow>
          {title}
        </AppText>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      {scroll ? (
        <SheetScroll style={styles.body}>{children}</SheetScroll>
      ) : (
        <View style={[styles.body, tall && styles.fill]}>{children}</View>
      )}
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </Animated.View>
  );
}

/** A panel from the bottom of the screen. `tall` gives it the whole height, for a list. */
export function Sheet({ visible, ...panel }) {
  const { top } = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  // An overlay is outside the app's root view, so it needs its own gestures and toasts.
  return (
    <Overlay onBack={panel.onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <AboveKeyboard>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => panel.onClose()}
            style={[!panel.tall && styles.fill, { minHeight: top + space.xl }]}
          />
          <Panel {...panel} />
        </AboveKeyboard>

        <Toasts />
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  tall: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.card,
  },
  head: { padding: space.sm, paddingLeft: space.lg },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
});

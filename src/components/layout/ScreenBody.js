// What lies under a screen's header. Each body makes room for the keyboard in one
// way only: both together would leave a keyboard's height of blank page to scroll into.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../hooks/useDevice.js';
import { sizes, space } from '../../theme/tokens.js';
import { PullToSync } from '../lists/PullToSync.js';
import { AboveKeyboard } from './AboveKeyboard.js';

// From the caret down to the foot of its field and a line of error.
const FIELD_CLEARANCE = sizes.control;

/** A page that scrolls the focused field clear of the footer, which rides on the keyboard. */
export function ScrollingBody({
  scrollRef,
  padded,
  refreshable,
  footer,
  children,
}) {
  const { KeyboardAwareScrollView, KeyboardStickyView } = useDevice().views;
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        style={styles.fill}
        contentContainerStyle={[
          padded && styles.padded,
          { paddingBottom: space.lg + (footer ? 0 : bottom) },
        ]}
        bottomOffset={Math.max(0, footerHeight - bottom) + FIELD_CLEARANCE}
        extraKeyboardSpace={-bottom}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshable ? <PullToSync /> : undefined}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

/** A page that a list or map fills, and that shrinks for the keyboard. */
export function FixedBody({ padded, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = footer ? 0 : bottom;
  return (
    <AboveKeyboard>
      <View style={[styles.fill, padded && [styles.padded, { paddingBottom }]]}>
        {children}
      </View>
      {footer}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { gap: space.md, paddingTop: space.md, paddingHorizontal: space.lg },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useDevice } from '../../hooks/useDevice.js';
import { colors, space } from '../../theme/tokens.js';
import { LoadFailed } from '../feedback/LoadFailed.js';
import { Loading } from '../feedback/Loading.js';
import { Header } from '../header/Header.js';
import { TitleRow } from '../header/TitleRow.js';
import { Footer } from './Footer.js';
import { ScreenBody } from './ScreenBody.js';

/**
 * The frame of every signed-in screen: header, body and a fixed footer that
 * stays above the keyboard. Home hands in a `titleRow` of its own.
 */
export function Screen({
  title,
  titleRow,
  action,
  onBack,
  compact,
  scroll = true,
  padded = true,
  refreshable,
  loading,
  error,
  footer,
  footerNote,
  children,
}) {
  const { KeyboardAvoidingView } = useDevice().views;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const isReady = !loading && !error;

  return (
    <View style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <Header compact={compact}>
          {titleRow ?? (
            <TitleRow title={title} action={action} onBack={onBack} />
          )}
        </Header>
        {error ? <LoadFailed error={error} /> : null}
        {loading && !error ? <Loading /> : null}
        {isReady && (
          <ScreenBody
            scroll={scroll}
            padded={padded}
            refreshable={refreshable}
            clearance={footerHeight + space.xl}
            bottomInset={footer ? 0 : bottomInset}
          >
            {children}
          </ScreenBody>
        )}
        {isReady && footer ? (
          <Footer
            note={footerNote}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});

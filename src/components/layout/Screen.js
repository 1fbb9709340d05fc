import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/tokens.js';
import { LoadFailed } from '../feedback/LoadFailed.js';
import { Loading } from '../feedback/Loading.js';
import { Header } from '../header/Header.js';
import { TitleRow } from '../header/TitleRow.js';
import { Footer } from './Footer.js';
import { FixedBody, ScrollingBody } from './ScreenBody.js';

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
  scrollRef,
  padded = true,
  refreshable,
  loading,
  error,
  footer,
  footerNote,
  children,
}) {
  const Body = scroll ? ScrollingBody : FixedBody;

  return (
    <View style={styles.page}>
      <Header compact={compact}>
        {titleRow ?? <TitleRow title={title} action={action} onBack={onBack} />}
      </Header>
      {error ? <LoadFailed error={error} /> : null}
      {loading && !error ? <Loading /> : null}
      {!loading && !error && (
        <Body
          scrollRef={scrollRef}
          padded={padded}
          refreshable={refreshable}
          footer={footer ? <Footer note={footerNote}>{footer}</Footer> : null}
        >
          {children}
        </Body>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});

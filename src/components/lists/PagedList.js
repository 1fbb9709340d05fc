import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens.js';
import { EmptyState } from '../feedback/EmptyState.js';
import { LoadFailed } from '../feedback/LoadFailed.js';
import { Loading } from '../feedback/Loading.js';
import { Divider } from '../layout/Divider.js';
import { Stack } from '../layout/Stack.js';
import { ListCell } from './ListCell.js';
import { PullToSync } from './PullToSync.js';

// A new row at the top must come into view, not slip in above it.
const FOLLOW_THE_TOP = { disabled: true };

const idOf = row => row.id;

function Gap() {
  return <View style={styles.gap} />;
}

function NoRows({ query, filtered, empty }) {
  const { t } = useTranslation();
  if (query.error) {
    return <LoadFailed error={query.error} />;
  }
  if (query.loading) {
    return <Loading />;
  }
  if (filtered) {
    return (
      <EmptyState
        icon={SearchX}
        tone="brand"
        title={t('common.list.noMatch')}
        message={t('common.list.noMatchHint')}
      />
    );
  }
  return empty ? <EmptyState {...empty} /> : null;
}

/**
 * A virtualised list of a paged query's rows, with its loading, failed, empty
 * and nothing-matches states. `flat` parts rows by a line instead of a gap.
 * It goes back to its top when `topKey`, such as a search's text, changes.
 */
export function PagedList({
  query,
  renderRow,
  keyOf = idOf,
  header,
  footer,
  empty,
  filtered,
  flat,
  topKey,
}) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [topKey]);

  return (
    <View style={styles.bleed}>
      <FlashList
        ref={list}
        data={query.rows}
        keyExtractor={(row, index) => String(keyOf(row, index))}
        renderItem={({ item, index }) => renderRow(item, index)}
        onEndReached={query.loadMore}
        onEndReachedThreshold={1}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={flat ? Divider : Gap}
        ListHeaderComponent={
          header ? <Stack style={styles.header}>{header}</Stack> : null
        }
        ListFooterComponent={
          footer ? <Stack style={styles.footer}>{footer}</Stack> : null
        }
        ListEmptyComponent={
          <NoRows query={query} filtered={filtered} empty={empty} />
        }
        refreshControl={<PullToSync />}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list scrolls at the screen's edges, so that it cuts no card's shadow off.
  bleed: { flex: 1, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
  gap: { height: space.md },
});

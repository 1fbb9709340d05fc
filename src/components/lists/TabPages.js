import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../hooks/useDevice.js';
import { space } from '../../theme/tokens.js';
import { Stack } from '../layout/Stack.js';

/** Only the chosen page is built, and its neighbours while a swipe shows them. */
export function TabPages({ tabs, value, onChange, renderPage }) {
  const { Pager } = useDevice().views;
  const pager = useRef(null);
  const [isSwiping, setSwiping] = useState(false);
  const chosen = tabs.findIndex(tab => tab.value === value);
  const shown = useRef(chosen);
  const reach = isSwiping ? 1 : 0;

  useEffect(() => {
    if (shown.current !== chosen) {
      shown.current = chosen;
      pager.current?.setPageWithoutAnimation(chosen);
    }
  }, [chosen]);

  function follow({ nativeEvent: { position } }) {
    if (shown.current !== position) {
      shown.current = position;
      onChange(tabs[position].value);
    }
  }

  return (
    <Pager
      ref={pager}
      style={styles.pager}
      initialPage={chosen}
      onPageSelected={follow}
      onPageScrollStateChanged={({ nativeEvent }) =>
        setSwiping(nativeEvent.pageScrollState !== 'idle')
      }
    >
      {tabs.map((tab, index) => (
        <Stack key={tab.value} collapsable={false} style={styles.page}>
          {Math.abs(index - chosen) <= reach && renderPage(tab.value)}
        </Stack>
      ))}
    </Pager>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginHorizontal: -space.lg },
  page: { width: '100%', height: '100%', paddingHorizontal: space.lg },
});

import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme/tokens.js';
import { Touchable } from '../buttons/Touchable.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';
import { StatusChip } from '../text/StatusChip.js';
import { TabPages } from './TabPages.js';

function TabBar({ tabs, value, onChange }) {
  const strip = useRef(null);
  const [starts, setStarts] = useState({});
  const chosenStart = starts[value] ?? 0;

  // Where the tabs do not all fit, the chosen one is brought into view with a glimpse of the one before.
  useEffect(() => {
    strip.current?.scrollTo({ x: Math.max(0, chosenStart - sizes.touch) });
  }, [chosenStart]);

  const noteStart = (tab, { x }) =>
    setStarts(known => ({ ...known, [tab.value]: x }));

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {tabs.map(tab => (
          <Touchable
            key={tab.value}
            role="tab"
            label={tab.label}
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            onLayout={event => noteStart(tab, event.nativeEvent.layout)}
            style={[styles.tab, tab.value === value && styles.chosen]}
          >
            <AppText
              variant="strong"
              tone={tab.value === value ? 'brand' : 'neutral'}
            >
              {tab.label}
            </AppText>
            {tab.count > 0 && <StatusChip tone="accent" label={tab.count} />}
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

/** Underlined tabs. With `renderPage` they fill the height and can be swiped. */
export function Tabs({ renderPage, ...tabs }) {
  if (!renderPage) {
    return <TabBar {...tabs} />;
  }
  return (
    <Stack grow>
      <TabBar {...tabs} />
      <TabPages {...tabs} renderPage={renderPage} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -space.xs,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },

  strip: { gap: space.lg },
  tab: {
    flexDirection: 'row',
    gap: space.xs,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.brand },
});

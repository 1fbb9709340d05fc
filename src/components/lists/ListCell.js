import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList throws when a cell's layout arrives after the list has shrunk past
 * it, as in a fast search. This hands a layout to the row that the cell holds
 * by then, or drops it if the cell is gone.
 */
export function ListCell({ onLayout, ...viewProps }) {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={event => report.current?.(event)} />;
}

import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '../../theme/tokens.js';

/**
 * A sheet's scrolling body. The keyboard lifts a sheet and shortens it instead
 * of covering it, so the field being typed in is followed as the body shrinks.
 */
export function SheetScroll({ style, children }) {
  const scroll = useRef(null);
  const content = useRef(null);
  const field = useRef(null);
  const scrolled = useRef(0);

  function followField({ nativeEvent: { layout } }) {
    field.current?.measureLayout?.(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + space.xl - layout.height;
        if (y > scrolled.current) {
          scroll.current?.scrollTo({ y, animated: false });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={followField}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y;
      }}
    >
      <View
        ref={content}
        style={style}
        onFocus={({ target }) => {
          field.current = target;
        }}
        onBlur={() => {
          field.current = null;
        }}
      >
        {children}
      </View>
    </ScrollView>
  );
}

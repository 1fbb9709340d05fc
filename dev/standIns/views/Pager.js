import { Children, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SWIPE_DISTANCE = 120;

/** react-native-pager-view without the slide: every page is mounted, one shown. */
export function Pager({
  ref,
  initialPage = 0,
  onPageSelected,
  onPageScrollStateChanged,
  style,
  children,
}) {
  const pages = Children.toArray(children);
  const [current, setCurrent] = useState(initialPage);
  const swipeStart = useRef(0);

  function setPage(position) {
    if (position !== current && pages[position]) {
      setCurrent(position);
      onPageSelected?.({ nativeEvent: { position } });
      onPageScrollStateChanged?.({ nativeEvent: { pageScrollState: 'idle' } });
    }
  }

  function startSwipe({ nativeEvent }) {
    swipeStart.current = nativeEvent.pageX;
  }

  function endSwipe({ nativeEvent }) {
    const distance = nativeEvent.pageX - swipeStart.current;
    if (Math.abs(distance) > SWIPE_DISTANCE) {
      setPage(current - Math.sign(distance));
    }
  }

  useImperativeHandle(ref, () => ({
    setPage,
    setPageWithoutAnimation: setPage,
  }));

  return (
    <View style={style} onPointerDown={startSwipe} onPointerUp={endSwipe}>
      {pages.map((page, index) => (
        <View
          key={page.key}
          style={index === current ? styles.shown : styles.hidden}
        >
          {page}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});

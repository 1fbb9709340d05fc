import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

/** A value that eases from one number to another when its component appears. */
export function useEntrance({ from, to }) {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: to,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [to, value]);
  return value;
}

import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectSetting, settingChanged } from '../store/settings.js';

/** A choice that this phone remembers, whoever is signed in, as [value, set]. */
export function useSetting(key, fallback) {
  const dispatch = useDispatch();
  const stored = useSelector(state => selectSetting(state, key));
  const set = useCallback(
    value => {
      dispatch(settingChanged({ key, value }));
    },
    [dispatch, key],
  );
  return [stored ?? fallback, set];
}

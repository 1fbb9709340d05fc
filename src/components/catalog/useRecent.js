import { useSetting } from '../../hooks/useSetting.js';

const REMEMBERED = 8;
const NONE = [];

/** The ids last picked on this phone, newest first, and how to add one. */
export function useRecent(key) {
  const [ids, setIds] = useSetting(key, NONE);
  const remember = id =>
    setIds([...new Set([id, ...ids])].slice(0, REMEMBERED));
  return { ids, remember };
}

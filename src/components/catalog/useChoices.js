import { useDb } from '../../hooks/useDb.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useSetting } from '../../hooks/useSetting.js';

const REMEMBERED = 8;

/**
 * What a picker lists, and what picking does. The form's suggestions come first,
 * then this phone's last choices. `args` go to both of the source's queries.
 */
export function useChoices(
  { find, byIds, recentKey },
  { suggestedIds = [], initialText, onPick, onClose },
  args,
) {
  const db = useDb();
  const search = useSearch(initialText);
  const [recentIds, setRecentIds] = useSetting(recentKey, []);
  const query = usePagedQuery(find, {
    ...args,
    terms: search.terms,
    firstIds: [...suggestedIds, ...recentIds],
  });

  function pick(record) {
    setRecentIds([...new Set([record.id, ...recentIds])].slice(0, REMEMBERED));
    onClose();
    return onPick(record);
  }

  async function pickById({ id }) {
    const [record] = await byIds(db, { ...args, ids: [id] });
    await pick(record);
  }

  return { search, query, pick, pickById };
}

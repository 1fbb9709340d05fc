import { useEffect, useMemo, useState } from 'react';
import { usePhone } from './usePhone.js';

/**
 * A half-filled form that outlives the app being killed. `draft` is what was
 * stored when the screen opened, or null; call `save` on every change.
 */
export function useDraft(key) {
  const { db, device } = usePhone();
  const [found, setFound] = useState(null);

  // A draft is a safety net: failing to keep one must not stop the form.
  const drafts = useMemo(() => {
    const report = error => {
      device.crashes.report(error);
      return null;
    };
    return {
      load: () => db.drafts.get(key).catch(report),
      save: value => db.drafts.set(key, value).catch(report),
      clear: () => db.drafts.remove(key).catch(report),
    };
  }, [db, device, key]);

  useEffect(() => {
    drafts.load().then(draft => setFound({ key, draft }));
  }, [drafts, key]);

  const loading = found === null || found.key !== key;
  const { save, clear } = drafts;
  return { loading, draft: loading ? null : found.draft, save, clear };
}

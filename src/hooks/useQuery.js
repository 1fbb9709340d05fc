import { Problem } from '@dalguji/core/Problem.js';
import { dequal } from 'dequal';
import { useEffect, useRef, useState } from 'react';
import { watchQuery } from '../db/watchQuery.js';
import { usePhone } from './usePhone.js';

/**
 * The answer of `queryFn(db, args)`, kept up to date. `args` are compared by
 * value. While new ones load, `data` is still the answer to the old ones.
 */
export function useQuery(queryFn, args) {
  const { db, device } = usePhone();
  const key = JSON.stringify(args);
  const query = useRef(null);
  const [answer, setAnswer] = useState({ key: null, error: null });

  useEffect(() => {
    query.current = reader => queryFn(reader, args);
  });

  useEffect(() => {
    const show = next => setAnswer(last => (dequal(last, next) ? last : next));
    return watchQuery(db, query.current, {
      onData: data => show({ key, data, error: null }),
      onError(error) {
        if (!(error instanceof Problem)) {
          device.crashes.report(error);
        }
        show({ key, error });
      },
    });
  }, [db, device, key, queryFn]);

  const loading = answer.key !== key;
  return { data: answer.data, loading, error: loading ? null : answer.error };
}

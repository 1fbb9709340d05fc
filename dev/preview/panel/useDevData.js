import { useEffect, useState } from 'react';
import { devApi } from '../devApi.js';

/** What the development server has at `path`, asked again every `everyMs`. */
export function useDevData(path, everyMs) {
  const [data, setData] = useState(null);

  useEffect(() => {
    const load = () =>
      devApi.get(path).then(
        response => setData(response.data),
        () => setData(null),
      );
    load();
    const timer = setInterval(load, everyMs);
    return () => clearInterval(timer);
  }, [path, everyMs]);

  return [data, setData];
}

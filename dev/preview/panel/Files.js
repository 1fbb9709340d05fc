import { useMemo } from 'react';
import { fetchBytes } from '../devApi.js';
import { Section, useSwitch } from './parts.js';

const SAMPLE = { name: '발주서.xlsx', url: '/sample-orders.xlsx' };

function SharedFile({ name, type, bytes }) {
  const url = useMemo(
    () => URL.createObjectURL(new Blob([bytes], { type })),
    [bytes, type],
  );
  return (
    <a href={url} download={name}>
      {name}
    </a>
  );
}

/** A sheet to import, and whatever the app has handed to other apps. */
export function Files({ remote }) {
  const offered = useSwitch(remote.offered);
  const shared = useSwitch(remote.shared);
  const opened = useSwitch(remote.opened);

  async function offerSample() {
    const bytes = await fetchBytes({ url: SAMPLE.url });
    remote.offerFiles([{ name: SAMPLE.name, bytes }]);
  }

  return (
    <Section title="Files and links">
      <div className="row">
        <a href={`/dev${SAMPLE.url}`} download={SAMPLE.name}>
          Sample order sheet
        </a>
        <button disabled={Boolean(offered)} onClick={offerSample}>
          {offered ? 'The picker will give it' : 'Pick it next'}
        </button>
      </div>
      {shared.map((item, index) => (
        <div key={index}>
          Shared: {item.message ?? <SharedFile {...item} />}
        </div>
      ))}
      {opened.map((url, index) => (
        <div key={index}>Opened: {url}</div>
      ))}
    </Section>
  );
}

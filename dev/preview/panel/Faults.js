import { devApi } from '../devApi.js';
import { Choice, Section, Toggle } from './parts.js';
import { useDevData } from './useDevData.js';

const DELAYS = { 0: 'None', 2000: '2 s', 20000: '20 s (times out)' };
const ANSWERS = { 0: 'Normally', 401: '401', 500: '500' };

export function Faults({ remote }) {
  const [faults, setFaults] = useDevData('/faults', 3000);
  const change = async changes =>
    setFaults((await devApi.patch('/faults', changes)).data);

  return (
    <Section title="Network">
      <Toggle
        label="Network off"
        value={!remote.switches.online.get()}
        onChange={off => remote.setOnline(!off)}
      />
      <Choice
        label="Server delay"
        options={DELAYS}
        value={faults?.delayMs ?? 0}
        onChange={delay => change({ delayMs: Number(delay) })}
      />
      <Choice
        label="Server answers"
        options={ANSWERS}
        value={faults?.status ?? 0}
        onChange={status => change({ status: Number(status) || null })}
      />
    </Section>
  );
}

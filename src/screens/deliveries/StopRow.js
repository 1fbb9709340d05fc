import { isFinished } from '@dalguji/core/deliveries/stops.js';
import { ListRow, NumberBadge } from '../../components/index.js';
import { formatTime, formatWon } from '../../i18n/format.js';
import { needsPin, stopChip, stopSummary } from './stopWords.js';

const RESULT_TONES = { done: 'done', failed: 'error' };

/** A numbered stop with when it is due, or when and how it ended. */
export function StopRow({ stop, number = stop.number, ...row }) {
  const time = isFinished(stop) ? stop.arrivedAt : stop.eta;
  const tone =
    RESULT_TONES[stop.result] ?? (needsPin(stop) ? 'neutral' : 'brand');
  return (
    <ListRow
      leading={<NumberBadge number={number} tone={tone} />}
      title={stop.name}
      chip={stopChip(stop)}
      subtitle={stop.failReason ?? stopSummary(stop)}
      value={time ? formatTime(time) : '–'}
      valueNote={stop.saleTotal ? formatWon(stop.saleTotal) : null}
      {...row}
    />
  );
}

import { formatDuration, joinParts } from '../../i18n/format.js';
import { i18n } from '../../i18n/index.js';

export const formatMinutes = minutes => formatDuration(minutes * 60);

export const formatShift = ({ startTime, endTime }) =>
  `${startTime} – ${endTime ?? ''}`;

export const formatRound = ({ stopCount, doneCount, failedCount }) =>
  joinParts(
    i18n.t('workLog.delivered', { done: doneCount, stops: stopCount }),
    failedCount > 0 && i18n.t('workLog.failed', { failed: failedCount }),
  );

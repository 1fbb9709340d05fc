import { latest } from '@dalguji/core/days.js';
import { followVan } from '@dalguji/core/deliveries/followVan.js';
import { isPending } from '@dalguji/core/deliveries/stops.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.js';
import { unfinishedLists } from '../../db/queries/round.js';
import { useNow } from '../../hooks/useNow.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatTime } from '../../i18n/format.js';

/** Warns when a new list would leave while its driver is still making another. */
export function StillOutNotice({ date, driverIds, departAt }) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: lists = [] } = useQuery(unfinishedLists, { date, driverIds });
  const timesAfterLeaving = list =>
    followVan(list, { now })
      .stops.filter(stop => isPending(stop) && stop.eta > departAt)
      .map(stop => stop.eta);

  const stillOut = lists.filter(list => timesAfterLeaving(list).length > 0);
  if (stillOut.length === 0) {
    return null;
  }
  const names = [...new Set(stillOut.map(list => list.driverName))].join(', ');
  const clock = formatTime(latest(stillOut.flatMap(timesAfterLeaving)));
  return <Notice message={t('deliveries.stillOut', { names, clock })} />;
}

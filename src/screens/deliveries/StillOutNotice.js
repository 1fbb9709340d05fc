import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/index.js';
import { formatTime } from '../../i18n/format.js';

/** Warns when a new list would leave while its driver is still making another. */
export function StillOutNotice({ drivers, driverIds, departAt }) {
  const { t } = useTranslation();
  const stillOut = drivers.filter(
    ({ id, lastEta }) =>
      driverIds.includes(id) && lastEta && lastEta > departAt,
  );
  if (stillOut.length === 0) {
    return null;
  }
  const names = stillOut.map(driver => driver.displayName).join(', ');
  const latest = stillOut
    .map(driver => driver.lastEta)
    .sort()
    .pop();
  return (
    <Notice
      message={t('deliveries.stillOut', { names, clock: formatTime(latest) })}
    />
  );
}

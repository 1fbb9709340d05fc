import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ErrorText,
  Row,
  StatusChip,
} from '../../components/index.js';
import { formatDuration, formatTime, joinParts } from '../../i18n/format.js';
import { problemText } from '../../i18n/problemText.js';
import { routeChip, routeSummary } from './stopWords.js';

const WORTH_TELLING_SECONDS = 60;

/** A draft's length, what optimising saved, and how many of its stops will be late. */
export function RouteCard({ draft: { stops, route } }) {
  const { t } = useTranslation();
  const lateCount = stops.filter(stop => stop.warning === 'late').length;
  const details = joinParts(
    route?.savedSeconds >= WORTH_TELLING_SECONDS &&
      t('deliveries.shorter', { time: formatDuration(route.savedSeconds) }),
    route?.finishAt &&
      t('deliveries.finishes', { clock: formatTime(route.finishAt) }),
  );
  return (
    <Card gap="xs">
      <Row spread wrap>
        <AppText variant="heading">{routeSummary(stops.length, route)}</AppText>
        {route && <StatusChip {...routeChip(route)} />}
      </Row>
      {details ? <AppText variant="secondary">{details}</AppText> : null}
      {route?.startOffMap && (
        <ErrorText message={problemText('map.startOffMap')} />
      )}
      {route?.approximate && !route.startOffMap && (
        <AppText variant="secondary">{t('deliveries.straightLines')}</AppText>
      )}
      {lateCount > 0 && (
        <ErrorText message={t('deliveries.lateStops', { count: lateCount })} />
      )}
    </Card>
  );
}

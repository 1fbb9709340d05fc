import { sharesOf } from '@dalguji/core/books/reports.js';
import { useTranslation } from 'react-i18next';
import { Card, Donut, Legend, Row } from '../../components/index.js';
import { formatWonShort } from '../../i18n/format.js';

const TONES = ['brand', 'active', 'accent', 'done'];

/** How much of the period's sales the largest few products or clients make up. */
export function ShareChart({ rows, sales }) {
  const { t } = useTranslation();
  const segments = sharesOf(rows.slice(0, TONES.length), sales).map(
    (share, index) => ({
      label: share.name ?? t('reports.others'),
      value: share.sales,
      text: `${share.percent}%`,
      tone: share.name ? TONES[index] : 'neutral',
    }),
  );
  if (segments.length === 0) {
    return null;
  }
  return (
    <Card title={t('reports.share')}>
      <Row gap="md">
        <Donut
          segments={segments}
          title={formatWonShort(sales)}
          caption={t('reports.sales')}
        />
        <Legend segments={segments} />
      </Row>
    </Card>
  );
}

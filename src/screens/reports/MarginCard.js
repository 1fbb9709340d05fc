import { useTranslation } from 'react-i18next';
import { AppText, ListRow, ProgressBar, Row } from '../../components/index.js';
import { formatWon, joinParts } from '../../i18n/format.js';
import { marginTone, rateText, splitOf } from './wording.js';

/** A day's, product's or client's sales, as a bar of cost and margin scaled to the `largest`. */
export function MarginCard({ figures, largest, ...row }) {
  const { t } = useTranslation();
  return (
    <ListRow value={formatWon(figures.sales)} {...row}>
      <ProgressBar
        label={t('reports.sales')}
        segments={splitOf(figures)}
        total={largest}
      />
      <Row spread wrap>
        <AppText variant="secondary">
          {t('reports.costOf', { amount: figures.cost })}
        </AppText>
        <AppText variant="label" tone={marginTone(figures)}>
          {joinParts(
            t('reports.marginOf', { amount: figures.margin }),
            rateText(figures),
          )}
        </AppText>
      </Row>
    </ListRow>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText, ListRow, Row } from '../../components/index.js';
import { formatWon, joinParts } from '../../i18n/format.js';
import { marginTone, rateText } from './wording.js';

/** A day's, product's or client's sales, with their cost and margin. */
export function MarginCard({ figures, ...row }) {
  const { t } = useTranslation();
  return (
    <ListRow value={formatWon(figures.sales)} gap="xs" {...row}>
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

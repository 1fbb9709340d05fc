import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../components/index.js';
import { TotalsCard } from '../../components/lines/TotalsCard.js';
import { formatQuantity } from '../../i18n/format.js';
import { PricedLine } from '../documents/PricedLine.js';

function OrderLine({ line }) {
  const { t } = useTranslation();
  const { qty, orderedQty, unit } = line;
  const label =
    orderedQty === 0
      ? t('orders.detail.addedAtDoor')
      : t('orders.detail.ordered', { qty: formatQuantity(orderedQty, unit) });
  return (
    <PricedLine
      line={line}
      chip={qty !== orderedQty && { label, tone: 'warning' }}
    />
  );
}

/** An order's priced lines, marking those that were delivered otherwise than ordered. */
export function OrderLines({ totals, isEstimate }) {
  const { t } = useTranslation();
  return (
    <>
      <Card divided gap="xs">
        {totals.lines.map((line, index) => (
          <OrderLine key={index} line={line} />
        ))}
      </Card>
      <TotalsCard totals={totals}>
        {isEstimate && (
          <AppText variant="caption">{t('orders.detail.estimate')}</AppText>
        )}
      </TotalsCard>
    </>
  );
}

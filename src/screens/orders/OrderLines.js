import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow } from '../../components/index.js';
import { TotalsCard } from '../../components/lines/TotalsCard.js';
import { formatQuantity, formatWon, joinParts } from '../../i18n/format.js';

function OrderLine({
  line: { name, spec, unit, qty, orderedQty, unitPrice, taxType, supply },
}) {
  const { t } = useTranslation();
  const difference =
    orderedQty === 0
      ? t('orders.detail.addedAtDoor')
      : t('orders.detail.ordered', { qty: formatQuantity(orderedQty, unit) });
  return (
    <ListRow
      flat
      title={nameWithSize({ name, spec })}
      chip={qty !== orderedQty && { label: difference, tone: 'warning' }}
      subtitle={joinParts(
        `${formatQuantity(qty, unit)} × ${formatWon(unitPrice)}`,
        taxType === 'exempt' && t('common.taxTypes.exempt'),
      )}
      value={formatWon(supply)}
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

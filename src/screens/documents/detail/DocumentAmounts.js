import { DIRECTION_OF } from '@dalguji/core/books/kinds.js';
import { leftOn, UNSETTLED } from '@dalguji/core/books/ledger/settle.js';
import { marginOf } from '@dalguji/core/books/reports.js';
import { useTranslation } from 'react-i18next';
import { AppText, Card, KeyValue } from '../../../components/index.js';
import { TotalsCard } from '../../../components/lines/TotalsCard.js';
import { formatDate, formatWon, joinParts } from '../../../i18n/format.js';
import { marginText, marginTone } from '../../reports/wording.js';
import { PricedLine } from '../PricedLine.js';

export function DocumentLines({ lines }) {
  const { t } = useTranslation();
  const scrapped = { label: t('documents.return.scrapped'), tone: 'warning' };
  return (
    <Card divided gap="xs">
      {lines.map((line, index) => (
        <PricedLine key={index} line={line} chip={line.scrapped && scrapped} />
      ))}
    </Card>
  );
}

/** The totals and balances as they were on the day, and so as they are on paper. */
export function DocumentTotals({ document }) {
  const { t } = useTranslation();
  const { kind, total, previousBalance, paidAmount, paidMethod } = document;
  const paidLabel =
    paidAmount < 0
      ? t('documents.return.refund')
      : t(`money.${DIRECTION_OF[kind]}.paid`);
  return (
    <TotalsCard totals={document} previousBalance={previousBalance}>
      {paidMethod ? (
        <KeyValue
          label={joinParts(paidLabel, t(`common.methods.${paidMethod}`))}
          value={formatWon(Math.abs(paidAmount))}
        />
      ) : null}
      <KeyValue
        label={t('money.newBalance')}
        value={formatWon(previousBalance + total - paidAmount)}
      />
    </TotalsCard>
  );
}

export function OpenBill({ document, entry }) {
  const { t } = useTranslation();
  if (!UNSETTLED.includes(entry?.state) || entry.amount < 0) {
    return null;
  }
  return (
    <Card>
      <KeyValue
        label={t('documents.detail.unpaid')}
        value={formatWon(leftOn(entry))}
        tone="warning"
      />
      <KeyValue
        label={t('documents.detail.dueDate')}
        value={entry.dueDate && formatDate(entry.dueDate)}
      />
      {document.previousBalance > 0 && document.paidAmount > entry.paid && (
        <AppText variant="secondary">{t('documents.detail.paidOlder')}</AppText>
      )}
    </Card>
  );
}

export function SaleMargin({ document, cost }) {
  const { t } = useTranslation();
  const figures = marginOf({ sales: document.supplyTotal, cost: cost.amount });
  return (
    <Card>
      <KeyValue
        label={t('documents.detail.cost')}
        value={formatWon(cost.amount)}
      />
      <KeyValue
        label={t('reports.margin')}
        value={marginText(figures)}
        tone={marginTone(figures)}
      />
      {cost.estimated && (
        <AppText variant="secondary">{t('documents.detail.estimated')}</AppText>
      )}
    </Card>
  );
}

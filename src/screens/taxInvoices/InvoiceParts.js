import { formatQty } from '@dalguji/core/amounts.js';
import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { mergeLines, partsOf } from '@dalguji/core/tax/invoiceLines.js';
import { useTranslation } from 'react-i18next';
import { Card, Divider, KeyValue } from '../../components/index.js';
import { formatWon } from '../../i18n/format.js';

/** The items and amounts of the 세금계산서 and the 계산서 that these lines make. */
export function InvoiceParts({ lines }) {
  const { t } = useTranslation();
  const nameOf = ({ name, spec, qty, others }) =>
    others
      ? t('taxInvoices.andOthers', { name, count: others })
      : `${nameWithSize({ name, spec })} × ${formatQty(qty)}`;

  return partsOf({ lines: mergeLines(lines) }).map(part => (
    <Card key={part.taxType} title={t(`taxInvoices.parts.${part.taxType}`)}>
      {part.items.map((item, index) => (
        <KeyValue
          key={index}
          label={nameOf(item)}
          value={formatWon(item.supply)}
        />
      ))}
      <Divider />
      {part.taxType === 'taxable' && (
        <>
          <KeyValue label={t('common.supply')} value={formatWon(part.supply)} />
          <KeyValue label={t('common.vat')} value={formatWon(part.vat)} />
        </>
      )}
      <KeyValue
        strong
        label={t('common.total')}
        value={formatWon(part.supply + part.vat)}
      />
    </Card>
  ));
}

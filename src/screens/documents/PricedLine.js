import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { formatQuantity, formatWon, joinParts } from '../../i18n/format.js';

/** A line of a document or an order, with what it comes to. */
export function PricedLine({ line, chip }) {
  const { t } = useTranslation();
  return (
    <ListRow
      flat
      title={nameWithSize(line)}
      chip={chip}
      subtitle={joinParts(
        `${formatQuantity(line.qty, line.unit)} × ${formatWon(line.unitPrice)}`,
        line.taxType === 'exempt' && t('common.taxTypes.exempt'),
      )}
      value={formatWon(line.supply)}
    />
  );
}

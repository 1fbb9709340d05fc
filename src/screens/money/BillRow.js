import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { formatDay, formatWon } from '../../i18n/format.js';
import { numberOf } from '../documents/wording.js';
import { entryName } from './wording.js';

/** A bill with what it `gets` from a payment and what is `left` on it afterwards. */
export function BillRow({ bill, onPress }) {
  const { t } = useTranslation();
  const { gets, left } = bill;
  const chip =
    left === 0
      ? { label: t('money.bill.settled'), tone: 'done' }
      : { label: t('money.bill.partial'), tone: 'active' };
  return (
    <ListRow
      flat
      title={formatDay(bill.date)}
      chip={gets > 0 && chip}
      subtitle={numberOf(bill) ?? entryName(bill.kind)}
      value={gets > 0 ? formatWon(gets) : null}
      valueNote={left > 0 && t('money.bill.left', { amount: left })}
      onPress={onPress}
    />
  );
}

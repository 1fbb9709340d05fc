import { useTranslation } from 'react-i18next';
import { Divider, KeyValue, ListRow, Sheet } from '../../components/index.js';
import { formatQuantity, formatWon, joinParts } from '../../i18n/format.js';
import { actionWords } from './actionWords.js';

function Entered({ about }) {
  const { t } = useTranslation();
  const { lines, amount, payment } = about;
  return (
    <>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          flat
          title={line.name ?? t('sync.attention.unknownProduct')}
          value={formatQuantity(line.qty, line.unit)}
          valueNote={
            line.unitPrice === null ? null : `× ${formatWon(line.unitPrice)}`
          }
        />
      ))}
      {amount !== null && <Divider />}
      {amount !== null && (
        <KeyValue strong label={t('common.total')} value={formatWon(amount)} />
      )}
      {payment ? (
        <KeyValue
          label={t(`common.methods.${payment.method}`)}
          value={formatWon(payment.amount)}
        />
      ) : null}
    </>
  );
}

/** The lines of a refused sale, delivery or order, which exist nowhere else. */
export function EnteredSheet({ entry, ...sheet }) {
  const { title, subject } = entry ? actionWords(entry) : {};
  return (
    <Sheet title={joinParts(title, subject)} {...sheet}>
      {entry ? <Entered about={entry.about} /> : null}
    </Sheet>
  );
}

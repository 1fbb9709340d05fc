import { useTranslation } from 'react-i18next';
import { Button, Checkbox, Screen } from '../../../components/index.js';
import { TotalsCard } from '../../../components/lines/TotalsCard.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { AccountSelect } from '../../money/AccountSelect.js';
import { EntryLines } from './EntryLines.js';
import { EntryPayment } from './EntryPayment.js';
import { EntryScreen } from './EntryScreen.js';
import { returnStart } from './formStart.js';
import { OriginalLines } from './OriginalLines.js';
import { OriginalSelect } from './OriginalSelect.js';
import { useReturnForm } from './useReturnForm.js';

function ReturnForm({ start }) {
  const { t } = useTranslation();
  const { entry, totals, setClient, setOriginal, save } = useReturnForm(start);
  const { account, balance, values, errors } = entry;
  const { kind, listId } = values;
  const Lines = values.originalId ? OriginalLines : EntryLines;

  const renderScrapChoice = (line, index) =>
    kind === 'saleReturn' &&
    line.qty > 0 && (
      <Checkbox
        label={t('documents.return.scrap')}
        value={line.scrapped}
        onChange={scrapped => entry.changeLine(index, { scrapped })}
      />
    );

  return (
    <EntryScreen
      entry={entry}
      totals={totals}
      title={t(`documents.kinds.${kind}`)}
      footer={<Button label={t('documents.return.save')} onPress={save} />}
    >
      <AccountSelect
        {...account}
        disabled={Boolean(listId)}
        error={errors.client}
        onChange={setClient}
      />
      {values.clientId ? (
        <OriginalSelect kind={kind} values={values} onChange={setOriginal} />
      ) : null}
      <Lines entry={entry} renderExtra={renderScrapChoice} />
      <TotalsCard totals={totals} previousBalance={balance} />
      <EntryPayment
        entry={entry}
        total={totals.total}
        creditLabel={t('documents.return.offBalance')}
        amountLabel={t('documents.return.refund')}
      />
    </EntryScreen>
  );
}

export function ReturnFormScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { data, error } = useQuery(returnStart, route.params);
  return data ? (
    <ReturnForm start={data} />
  ) : (
    <Screen title={t(`documents.kinds.${kind}`)} loading error={error} />
  );
}

import { useTranslation } from 'react-i18next';
import { Button, Checkbox, Screen } from '../../../components/index.js';
import { TotalsCard } from '../../../components/lines/TotalsCard.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { AccountSelect } from '../../money/AccountSelect.js';
import { EntryLines } from './EntryLines.js';
import { EntryPayment } from './EntryPayment.js';
import { footerNoteOf } from './footerNote.js';
import { OriginalLines } from './OriginalLines.js';
import { OriginalSelect } from './OriginalSelect.js';
import { returnStart, useReturnForm } from './useReturnForm.js';

function ReturnForm({ kind, listId, start }) {
  const { t } = useTranslation();
  const { entry, totals, setClient, setOriginal, save } = useReturnForm({
    kind,
    listId,
    start,
  });
  const { account, balance, values, errors } = entry;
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
    <Screen
      title={t(`documents.kinds.${kind}`)}
      footerNote={footerNoteOf(entry, totals)}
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
    </Screen>
  );
}

export function ReturnFormScreen({ route }) {
  const { t } = useTranslation();
  const { kind, clientId, originalId, listId } = route.params;
  const { data, error } = useQuery(returnStart, { originalId, clientId });
  return data ? (
    <ReturnForm kind={kind} listId={listId} start={data} />
  ) : (
    <Screen title={t(`documents.kinds.${kind}`)} loading error={error} />
  );
}

import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Notice,
  Screen,
} from '../../../components/index.js';
import { TotalsCard } from '../../../components/lines/TotalsCard.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { formatQuantity } from '../../../i18n/format.js';
import { AccountSelect } from '../../money/AccountSelect.js';
import { CorrectionNotice } from './CorrectionNotice.js';
import { EntryLines } from './EntryLines.js';
import { EntryPayment } from './EntryPayment.js';
import { EntryScreen } from './EntryScreen.js';
import { isFarFromUsual, priceSourceOf } from './formLines.js';
import { documentStart } from './formStart.js';
import { useDocumentForm } from './useDocumentForm.js';
import { UsualProducts } from './UsualProducts.js';

const SOURCE_TONES = {
  product: 'neutral',
  selling: 'active',
  final: 'active',
  changed: 'brand',
  kept: 'done',
};

function DocumentForm({ start }) {
  const { t } = useTranslation();
  const { entry, totals, warnings, save, saveDraft, discardDraft } =
    useDocumentForm(start);
  const { account, balance, values } = entry;
  const { kind, draftId, paidBefore, replaces } = values;

  function saleTagsOf(line) {
    const source = priceSourceOf(line);
    const qty = warnings.shortOn(line);
    return [
      { label: t(`documents.sources.${source}`), tone: SOURCE_TONES[source] },
      qty > 0 && {
        label: t('documents.line.short', {
          qty: formatQuantity(qty, line.unit),
        }),
        tone: 'warning',
      },
    ];
  }

  const purchaseTagsOf = line => [
    isFarFromUsual(line) && {
      label: t('documents.line.usually', { amount: line.usualPrice }),
      tone: 'warning',
    },
  ];

  return (
    <EntryScreen
      entry={entry}
      totals={totals}
      title={t(`documents.${kind}.${replaces ? 'correct' : 'new'}`)}
      action={
        draftId && {
          icon: Trash,
          label: t('documents.form.discardDraft'),
          onPress: discardDraft,
        }
      }
      footer={
        <ButtonRow>
          {!replaces && (
            <Button
              variant="secondary"
              label={t('documents.form.saveDraft')}
              onPress={saveDraft}
            />
          )}
          <Button label={t(`documents.${kind}.save`)} onPress={save} />
        </ButtonRow>
      }
    >
      {replaces && <CorrectionNotice replaces={replaces} />}
      <AccountSelect
        {...account}
        error={entry.errors.client}
        onChange={entry.setClient}
      />
      {warnings.overLimit > 0 && (
        <Notice
          tone="error"
          icon={TriangleAlert}
          title={t('documents.form.overLimit', { amount: warnings.overLimit })}
          message={t('documents.form.overLimitHint', {
            limit: warnings.creditLimit,
          })}
        />
      )}
      <EntryLines
        entry={entry}
        tagsOf={kind === 'sale' ? saleTagsOf : purchaseTagsOf}
      />
      <UsualProducts entry={entry} />
      {values.lines.some(warnings.shortOn) && (
        <Notice message={t('documents.form.shortStock')} />
      )}
      <TotalsCard totals={totals} previousBalance={balance} />
      {paidBefore > 0 && (
        <Notice
          message={t(
            entry.movesPayment
              ? 'documents.form.paidMoves'
              : 'documents.form.paidBefore',
            { amount: paidBefore },
          )}
        />
      )}
      <EntryPayment
        entry={entry}
        total={totals.total}
        everything={(balance ?? 0) + totals.total}
        amountLabel={t(`money.${account.direction}.paid`)}
      />
    </EntryScreen>
  );
}

export function DocumentFormScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const { data, error } = useQuery(documentStart, route.params);
  return data ? (
    <DocumentForm start={data} />
  ) : (
    <Screen title={t(`documents.${kind}.new`)} loading error={error} />
  );
}

import { RETURN_OF } from '@dalguji/core/books/kinds.js';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FilePen from 'lucide-react-native/icons/file-pen';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Screen,
  SearchBar,
  Tabs,
} from '../../../components/index.js';
import { documentListTotals } from '../../../db/queries/documentLists.js';
import { usePeriod } from '../../../hooks/usePeriod.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useSearch } from '../../../hooks/useSearch.js';
import { DocumentPage, PeriodTotals } from './DocumentPage.js';
import { useDocumentsExport } from './useDocumentsExport.js';

function DocumentList({ kind, route, navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('all');
  const search = useSearch();
  const date = route.params?.date;
  const period = usePeriod(
    date ? { from: date, to: date } : { name: 'last30Days' },
  );
  const totals = useQuery(documentListTotals, { kind, ...period.days }).data;
  const exportDocuments = useDocumentsExport();
  const args = { kind, tab, ...period.days, terms: search.terms };

  const add = {
    label: t(`documents.${kind}.new`),
    onPress: () => navigation.navigate('DocumentForm', { kind }),
  };
  const addReturn = () =>
    navigation.navigate('ReturnForm', { kind: RETURN_OF[kind] });

  const pages = {
    all: {
      label: t('common.all'),
      header: <PeriodTotals period={period} totals={totals} />,
      empty: {
        icon: ReceiptText,
        title: t(`documents.${kind}.empty`),
        message: t(`documents.${kind}.emptyHint`),
        action: add,
      },
    },
    unpaid: {
      label: t(`documents.${kind}.unpaid`),
      empty: { icon: CircleCheck, title: t('documents.list.noUnpaid') },
    },
    returns: {
      label: t('documents.list.returns'),
      header: <PeriodTotals period={period} />,
      empty: {
        icon: Undo2,
        title: t('documents.list.noReturns'),
        action: { label: t('documents.return.new'), onPress: addReturn },
      },
    },
    drafts: {
      label: t('documents.list.drafts'),
      count: totals?.drafts || undefined,
      empty: {
        icon: FilePen,
        title: t('documents.list.noDrafts'),
        message: t('documents.list.noDraftsHint'),
      },
    },
  };

  return (
    <Screen
      title={t(`documents.${kind}.list`)}
      scroll={false}
      action={{
        icon: Download,
        label: t('reports.exportAll'),
        onPress: () => exportDocuments(args),
      }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Undo2}
            label={t('documents.actions.return')}
            onPress={addReturn}
          />
          <Button icon={Plus} {...add} />
        </ButtonRow>
      }
    >
      <SearchBar {...search.bar} placeholder={t('documents.list.search')} />
      {search.active ? (
        <DocumentPage filtered topKey={search.text} args={args} />
      ) : (
        <Tabs
          tabs={Object.entries(pages).map(([value, { label, count }]) => ({
            value,
            label,
            count,
          }))}
          value={tab}
          onChange={setTab}
          renderPage={page => (
            <DocumentPage
              args={{ ...args, tab: page }}
              header={pages[page].header}
              empty={pages[page].empty}
            />
          )}
        />
      )}
    </Screen>
  );
}

export const SalesScreen = props => <DocumentList kind="sale" {...props} />;

export const PurchasesScreen = props => (
  <DocumentList kind="purchase" {...props} />
);

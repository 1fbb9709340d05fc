import FileCheck from 'lucide-react-native/icons/file-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  PagedList,
  Screen,
  SearchBar,
  Tabs,
} from '../../components/index.js';
import {
  invoicesToFile,
  taxInvoiceList,
} from '../../db/queries/taxInvoices.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useUser } from '../../hooks/useUser.js';
import { HometaxSheet } from './HometaxSheet.js';
import { InvoiceRow } from './InvoiceRow.js';
import { ToFileSummary } from './ToFileSummary.js';
import { useTicks } from './useTicks.js';

function InvoiceList({ tab, search, summary, selection, prompt }) {
  const { t } = useTranslation();
  const toFile = tab === 'toFile';
  const query = usePagedQuery(taxInvoiceList, { toFile, terms: search.terms });
  return (
    <PagedList
      query={query}
      filtered={search.active}
      header={
        toFile && summary.count > 0 && !search.active ? (
          <ToFileSummary {...summary} />
        ) : null
      }
      renderRow={invoice => (
        <InvoiceRow invoice={invoice} selection={selection} />
      )}
      empty={{
        icon: FileCheck,
        title: t(`taxInvoices.empty.${tab}`),
        message: t('taxInvoices.empty.message'),
        action: prompt,
      }}
    />
  );
}

export function TaxInvoicesScreen({ navigation }) {
  const { t } = useTranslation();
  const isOwner = useUser().role === 'owner';
  const { data: summary = { count: 0 } } = useQuery(invoicesToFile);
  const [tab, setTab] = useState('toFile');
  const [selecting, setSelecting] = useState(false);
  const search = useSearch();
  const ticks = useTicks();
  const hometax = useSheet();

  function stopSelecting() {
    setSelecting(false);
    ticks.clear();
    hometax.close();
  }

  const footer = selecting ? (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={stopSelecting}
      />
      <Button
        label={t('taxInvoices.fileSelected', { count: ticks.ids.length })}
        disabled={ticks.ids.length === 0}
        onPress={hometax.open}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      {isOwner && (
        <Button
          variant="secondary"
          label={t('taxInvoices.monthEnd.title')}
          onPress={() => navigation.navigate('TaxMonthEnd')}
        />
      )}
      <Button
        label={t('taxInvoices.hometax.open')}
        disabled={summary.count === 0}
        onPress={hometax.open}
      />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('taxInvoices.title')}
      scroll={false}
      action={{
        icon: ListChecks,
        label: t('taxInvoices.select'),
        onPress: () => setSelecting(true),
      }}
      footer={footer}
    >
      <SearchBar {...search.bar} placeholder={t('taxInvoices.search')} />
      <Tabs
        tabs={[
          {
            value: 'toFile',
            label: t('taxInvoices.toFileTab'),
            count: summary.count,
          },
          { value: 'all', label: t('common.all') },
        ]}
        value={tab}
        onChange={setTab}
        renderPage={page => (
          <InvoiceList
            tab={page}
            search={search}
            summary={summary}
            selection={selecting ? ticks : null}
            prompt={{
              label: t('taxInvoices.empty.action'),
              onPress: () => navigation.navigate('Sales'),
            }}
          />
        )}
      />
      <HometaxSheet
        {...hometax.props}
        selection={{ ids: ticks.ids, terms: search.terms }}
        onFiled={stopSelecting}
      />
    </Screen>
  );
}

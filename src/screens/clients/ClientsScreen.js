import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExcelSheet } from '../../components/catalog/ExcelSheet.js';
import { Button, Screen, SearchBar, Tabs } from '../../components/index.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useSheet } from '../../hooks/useSheet.js';
import { ClientList } from './ClientList.js';
import { useClientExport } from './useClientExport.js';

const FILTERS = ['all', 'customer', 'supplier', 'archived'];

export function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  const search = useSearch();
  const excel = useSheet();
  const exportClients = useClientExport();
  const [filter, setFilter] = useState('all');
  const add = () =>
    navigation.navigate('ClientForm', {
      type: filter === 'supplier' ? 'supplier' : 'customer',
    });

  return (
    <Screen
      title={t('clients.title')}
      scroll={false}
      action={{
        icon: FileSpreadsheet,
        label: t('common.excel'),
        onPress: excel.open,
      }}
      footer={<Button icon={Plus} label={t('clients.add')} onPress={add} />}
    >
      <SearchBar {...search.bar} placeholder={t('clients.search')} />
      <Tabs
        tabs={FILTERS.map(value => ({
          value,
          label: t(`clients.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
        renderPage={page => <ClientList filter={page} search={search} />}
      />
      <ExcelSheet
        {...excel.props}
        area="clients"
        kinds={['clients', 'prices', 'balances']}
        onExport={() => exportClients({ filter, terms: search.terms })}
      />
    </Screen>
  );
}

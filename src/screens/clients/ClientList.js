import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Store from 'lucide-react-native/icons/store';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, PagedList } from '../../components/index.js';
import { findClients } from '../../db/queries/clients.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { formatWon } from '../../i18n/format.js';

/** The one thing most worth knowing about a client at a glance. */
function chipOf(t, { type, overLimit, lat }) {
  if (overLimit > 0) {
    return { label: t('clients.overLimit'), tone: 'error' };
  }
  if (type !== 'supplier' && lat === null) {
    return { label: t('clients.noLocation'), tone: 'warning' };
  }
  return type === 'customer'
    ? null
    : { label: t(`common.clientTypes.${type}`), tone: 'brand' };
}

function balanceOf(t, { receivable, payable }) {
  if (receivable > 0) {
    return { value: formatWon(receivable), valueNote: t('clients.owesYou') };
  }
  if (payable > 0) {
    return { value: formatWon(payable), valueNote: t('clients.youOwe') };
  }
  if (receivable < 0) {
    return {
      value: formatWon(-receivable),
      valueNote: t('clients.paidAhead'),
      valueTone: 'done',
    };
  }
  return {};
}

// Rows are memoised so that a key press in the search box does not redraw them.
const ClientRow = memo(({ client }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={client.name}
      chip={chipOf(t, client)}
      subtitle={client.address ?? client.phone}
      {...balanceOf(t, client)}
      onPress={() => navigation.navigate('Client', { clientId: client.id })}
    />
  );
});

export function ClientList({ filter, search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(findClients, { filter, terms: search.terms });
  const empty =
    filter === 'archived'
      ? {
          icon: Archive,
          title: t('clients.empty.archived'),
          message: t('clients.empty.archivedHint'),
        }
      : {
          icon: Store,
          title: t('clients.empty.title', { context: filter }),
          message: t('clients.empty.message'),
          action: {
            icon: FileSpreadsheet,
            label: t('common.import'),
            onPress: () => navigation.navigate('Import', { kind: 'clients' }),
          },
        };
  return (
    <PagedList
      query={query}
      topKey={search.text}
      filtered={search.active}
      empty={empty}
      renderRow={client => <ClientRow client={client} />}
    />
  );
}

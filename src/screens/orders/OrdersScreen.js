import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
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
import { dayOrderTotals, ordersOfDay } from '../../db/queries/orders.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useToday } from '../../hooks/useToday.js';
import { DaySummary } from './DaySummary.js';
import { OrderCard } from './OrderCard.js';
import { OrderDays } from './OrderDays.js';
import { SelectionActions } from './SelectionActions.js';
import { useOrderSelection } from './useOrderSelection.js';
import { ORDER_STATES } from './wording.js';

export function OrdersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const [state, setState] = useState('all');
  const search = useSearch();
  const filter = { date, state, terms: search.terms };
  const query = usePagedQuery(ordersOfDay, filter);
  const { data: totals } = useQuery(dayOrderTotals, { date });
  const selection = useOrderSelection(filter);

  const addOrder = () => navigation.push('OrderForm', { date });
  const tabs = ORDER_STATES.map(value => ({
    value,
    label: t(`orders.states.${value}`),
    count: value === 'new' ? totals?.newCount : 0,
  }));

  return (
    <Screen
      title={t(selection.isOn ? 'orders.selection.start' : 'orders.title')}
      scroll={false}
      onBack={selection.isOn ? selection.stop : undefined}
      action={
        selection.isOn
          ? {
              icon: X,
              label: t('orders.selection.stop'),
              onPress: selection.stop,
            }
          : {
              icon: ListChecks,
              label: t('orders.selection.start'),
              onPress: selection.start,
            }
      }
      footer={
        selection.isOn ? (
          <SelectionActions selection={selection} filter={filter} />
        ) : (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={FileSpreadsheet}
              label={t('orders.import')}
              onPress={() => navigation.push('Import', { kind: 'orders' })}
            />
            <Button label={t('orders.new')} onPress={addOrder} />
          </ButtonRow>
        )
      }
    >
      <PagedList
        query={query}
        header={
          <>
            {!selection.isOn && (
              <OrderDays
                date={date}
                onChange={day => navigation.setParams({ date: day })}
              />
            )}
            {!selection.isOn && totals?.count > 0 && (
              <DaySummary date={date} totals={totals} />
            )}
            <SearchBar {...search.bar} placeholder={t('orders.search')} />
            <Tabs
              tabs={[{ value: 'all', label: t('common.all') }, ...tabs]}
              value={state}
              onChange={setState}
            />
          </>
        }
        filtered={search.active || state !== 'all'}
        empty={{
          icon: ClipboardList,
          title: t('orders.empty.title'),
          message: t('orders.empty.message'),
          action: { label: t('orders.empty.action'), onPress: addOrder },
        }}
        renderRow={order => <OrderCard order={order} selection={selection} />}
      />
    </Screen>
  );
}

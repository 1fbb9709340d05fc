import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import HandCoins from 'lucide-react-native/icons/hand-coins';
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
import { PeriodPicker } from '../../components/period/PeriodPicker.js';
import {
  accountList,
  agingTotals,
  paymentList,
} from '../../db/queries/accounts.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePeriod } from '../../hooks/usePeriod.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useToday } from '../../hooks/useToday.js';
import { AccountCard } from './AccountCard.js';
import { AgingCard } from './Aging.js';
import { PaymentCard } from './PaymentCard.js';
import { useAccountsExport } from './useAccountsExport.js';

const TABS = {
  receivable: ['all', 'overdue', 'overLimit', 'payments'],
  payable: ['all', 'overdue', 'payments'],
};

const rowsOfTab = (db, args) =>
  args.tab === 'payments' ? paymentList(db, args) : accountList(db, args);

function Accounts({ direction, route, navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const [tab, setTab] = useState(route.params?.tab ?? 'all');
  const search = useSearch();
  const period = usePeriod({ name: 'last30Days' });
  const args = { direction, tab, today, terms: search.terms, ...period.days };
  const totals = useQuery(agingTotals, { direction, today });
  const query = usePagedQuery(rowsOfTab, args);
  const exportTab = useAccountsExport(args);

  const record = {
    label: t(`money.${direction}.record`),
    onPress: () => navigation.navigate('PaymentForm', { direction }),
  };
  const importOpening = {
    label: t('money.importOpening'),
    onPress: () => navigation.navigate('Import', { kind: 'balances' }),
  };
  const pages = {
    all: {
      label: t('common.all'),
      empty: {
        icon: HandCoins,
        title: t(`money.${direction}.empty`),
        message: t(`money.${direction}.emptyHint`),
        action: importOpening,
      },
    },
    overdue: {
      label: t('money.overdue'),
      empty: {
        icon: CircleCheck,
        title: t('money.noOverdue'),
        message: t('money.noOverdueHint'),
      },
    },
    overLimit: {
      label: t('money.overLimit'),
      empty: {
        icon: CircleCheck,
        title: t('money.noOverLimit'),
        message: t('money.noOverLimitHint'),
      },
    },
    payments: {
      label: t(`money.${direction}.history`),
      empty: { icon: HandCoins, title: t('money.noPayments'), action: record },
    },
  };

  return (
    <Screen
      title={t(`money.${direction}.title`)}
      scroll={false}
      loading={!totals.data}
      error={totals.error}
      action={{ icon: FileUp, ...importOpening }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.export')}
            onPress={exportTab}
          />
          <Button {...record} />
        </ButtonRow>
      }
    >
      <PagedList
        query={query}
        filtered={search.active}
        empty={pages[tab].empty}
        header={
          <>
            <AgingCard direction={direction} totals={totals.data} />
            <SearchBar
              {...search.bar}
              placeholder={t(`money.${direction}.search`)}
            />
            <Tabs
              tabs={TABS[direction].map(value => ({
                value,
                label: pages[value].label,
              }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'payments' && <PeriodPicker {...period.picker} />}
          </>
        }
        renderRow={row =>
          row.method ? (
            <PaymentCard payment={row} />
          ) : (
            <AccountCard account={row} direction={direction} />
          )
        }
      />
    </Screen>
  );
}

export const CollectionsScreen = props => (
  <Accounts direction="receivable" {...props} />
);

export const PayablesScreen = props => (
  <Accounts direction="payable" {...props} />
);

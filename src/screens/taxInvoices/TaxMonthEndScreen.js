import { addMonths, monthOf } from '@dalguji/core/days.js';
import { monthToClose } from '@dalguji/core/tax/deadline.js';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Choice,
  PagedList,
  Screen,
  Select,
  showToast,
  Stack,
  useConfirm,
} from '../../components/index.js';
import { clientsToInvoice } from '../../db/queries/monthEnd.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useToday } from '../../hooks/useToday.js';
import { formatMonth, formatWon, joinParts } from '../../i18n/format.js';
import { BuyerDetailsSheet } from './BuyerDetailsSheet.js';
import { MonthEndRow } from './MonthEndRow.js';
import { MonthEndSummary } from './MonthEndSummary.js';
import { useMonthEnd } from './useMonthEnd.js';

const MONTHS_OFFERED = 12;

const recentMonths = today =>
  Array.from({ length: MONTHS_OFFERED }, (_, back) => {
    const month = addMonths(monthOf(today), -back);
    return { value: month, label: formatMonth(month) };
  });

export function TaxMonthEndScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthToClose(today));
  const [per, setPer] = useState('client');
  const plan = useMonthEnd({ month, monthly: per === 'client' });
  const [filtering, setFiltering] = useState(false);
  const onlyWithoutRegNo = filtering && plan.withoutRegNo > 0;
  const clients = usePagedQuery(clientsToInvoice, { month, onlyWithoutRegNo });
  const confirm = useConfirm();
  const buyerSheet = useSheet();
  const count = plan.invoiceCount;

  async function issue() {
    const question = {
      title: t('taxInvoices.monthEnd.confirmTitle', { count }),
      message: joinParts(formatMonth(month), formatWon(plan.total)),
      confirmLabel: t('taxInvoices.issue.button'),
    };
    if (await confirm(question)) {
      await plan.issue();
      navigation.popTo('TaxInvoices');
      showToast(t('taxInvoices.monthEnd.done', { count }));
    }
  }

  const header = (
    <Stack gap="md">
      <Select
        hideLabel
        icon={CalendarCheck}
        label={t('taxInvoices.monthEnd.month')}
        options={recentMonths(today)}
        value={month}
        onChange={setMonth}
      />
      <Choice
        hideLabel
        label={t('taxInvoices.monthEnd.per')}
        options={[
          { value: 'client', label: t('taxInvoices.monthEnd.perClient') },
          { value: 'sale', label: t('taxInvoices.monthEnd.perSale') },
        ]}
        value={per}
        onChange={setPer}
      />
      <MonthEndSummary
        plan={plan}
        onlyWithoutRegNo={onlyWithoutRegNo}
        onFilter={setFiltering}
      />
    </Stack>
  );

  return (
    <Screen
      title={t('taxInvoices.monthEnd.title')}
      scroll={false}
      footer={
        <Button
          label={t('taxInvoices.monthEnd.issue', { count })}
          disabled={count === 0 || plan.loading}
          onPress={issue}
        />
      }
    >
      <PagedList
        query={clients}
        header={header}
        renderRow={client => (
          <MonthEndRow
            client={client}
            chosen={!plan.leftOut.has(client.id)}
            onToggle={() => plan.leftOut.toggle(client.id)}
            onEnterRegNo={() => buyerSheet.open(client)}
          />
        )}
        empty={{
          icon: CalendarCheck,
          title: t('taxInvoices.monthEnd.emptyTitle'),
          message: t('taxInvoices.monthEnd.emptyMessage'),
        }}
      />
      <BuyerDetailsSheet sheet={buyerSheet} />
    </Screen>
  );
}

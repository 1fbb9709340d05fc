import { fromQty } from '@dalguji/core/amounts.js';
import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  PagedList,
  Screen,
  StatStrip,
} from '../../components/index.js';
import { dayNeedCounts, dayNeeds } from '../../db/queries/orderNeeds.js';
import { useExcelExport } from '../../hooks/useExcelExport.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useQuery } from '../../hooks/useQuery.js';
import { NeedCard } from './NeedCard.js';
import { OrderDays } from './OrderDays.js';
import { PurchaseButton } from './PurchaseButton.js';

function useNeedsExport(date) {
  const { t } = useTranslation();
  const exportList = useExcelExport();
  return () =>
    exportList({
      name: `${t('orders.needs.title')} ${date}`,
      query: dayNeeds,
      args: { date },
      columns: [
        [t('imports.fields.productCode'), need => need.code],
        [t('imports.fields.product'), nameWithSize],
        [t('imports.fields.unit'), need => need.unit],
        [t('orders.needs.columns.needed'), need => fromQty(need.needed)],
        [t('orders.needs.columns.stock'), need => fromQty(need.onHand)],
        [t('orders.needs.columns.promised'), need => fromQty(need.promised)],
        [t('orders.needs.short'), need => fromQty(need.short)],
      ],
    });
}

export function OrderNeedsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { date } = route.params;
  const query = usePagedQuery(dayNeeds, { date });
  const { data: counts } = useQuery(dayNeedCounts, { date });
  const exportNeeds = useNeedsExport(date);
  const hasNeeds = counts?.productCount > 0;
  return (
    <Screen
      title={t('orders.needs.title')}
      scroll={false}
      footer={
        hasNeeds && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.export')}
              onPress={exportNeeds}
            />
            <PurchaseButton date={date} />
          </ButtonRow>
        )
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <OrderDays
              date={date}
              onChange={day => navigation.setParams({ date: day })}
            />
            {hasNeeds && (
              <StatStrip
                stats={[
                  {
                    label: t('orders.needs.products'),
                    value: counts.productCount,
                  },
                  {
                    label: t('orders.needs.inStock'),
                    value: counts.coveredCount,
                    tone: 'done',
                  },
                  {
                    label: t('orders.needs.short'),
                    value: counts.shortCount,
                    tone: counts.shortCount > 0 ? 'error' : undefined,
                  },
                ]}
              />
            )}
          </>
        }
        empty={{
          icon: PackageCheck,
          title: t('orders.needs.empty'),
          message: t('orders.needs.emptyHint'),
          action: {
            label: t('orders.empty.action'),
            onPress: () => navigation.push('OrderForm', { date }),
          },
        }}
        renderRow={need => <NeedCard need={need} />}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { AppText, LinkButton, PagedList, Row } from '../../components/index.js';
import { CheckRow } from './CheckRow.js';
import { DepartureFold } from './DepartureFold.js';
import { stopChip, stopSummary } from './stopWords.js';

/** The orders that could go on the list being built. */
export function OrderChecklist({ builder, notice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { candidates, orderIds, choose, departure, draft } = builder;
  const allIds = candidates.rows.map(order => order.orderId);
  const hasAll = orderIds.length === allIds.length;

  const header = allIds.length > 0 && (
    <>
      {notice}
      <DepartureFold departure={departure} />
      <Row spread>
        <AppText variant="secondary">
          {t('deliveries.chosen', {
            chosen: orderIds.length,
            all: allIds.length,
          })}
        </AppText>
        <LinkButton
          label={
            hasAll ? t('deliveries.chooseNone') : t('deliveries.chooseAll')
          }
          onPress={() => choose(hasAll ? [] : allIds)}
        />
      </Row>
    </>
  );

  return (
    <PagedList
      query={candidates}
      keyOf={order => order.orderId}
      header={header}
      renderRow={order => (
        <CheckRow
          id={order.orderId}
          chosenIds={orderIds}
          onChange={choose}
          title={order.name}
          chip={stopChip(order)}
          subtitle={stopSummary(order)}
        />
      )}
      empty={{
        icon: ClipboardList,
        title: t('deliveries.noOrders.title'),
        message: t('deliveries.noOrders.message'),
        action: {
          label: t('deliveries.noOrders.action'),
          onPress: () => navigation.navigate('Orders', { date: draft.date }),
        },
      }}
    />
  );
}

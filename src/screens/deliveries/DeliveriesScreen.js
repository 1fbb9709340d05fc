import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  DayStrip,
  Notice,
  PagedList,
  Screen,
} from '../../components/index.js';
import { deliveryDay } from '../../db/queries/deliveries.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useUser } from '../../hooks/useUser.js';
import { ListCard } from './ListCard.js';
import { lateNote } from './stopWords.js';
import { useLiveList } from './useLiveList.js';

function RunningLate({ listId }) {
  const { data: list } = useLiveList(listId);
  const note = list && lateNote(list);
  return note ? (
    <AppText variant="label" tone="error" numberOfLines={2}>
      {note}
    </AppText>
  ) : null;
}

export function DeliveriesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const isDriver = useUser().role === 'driver';
  const today = useToday();
  const date = params?.date ?? today;
  const day = useQuery(deliveryDay, { date, today });
  const { lists = [], listCounts, waitingCount, leftOpen } = day.data ?? {};

  const footer = !isDriver && (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('deliveries.newList')}
        onPress={() => navigation.navigate('ListBuilder', { date })}
      />
      <Button
        icon={Route}
        label={t('deliveries.plan.title')}
        onPress={() => navigation.navigate('PlanDay', { date })}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('deliveries.title')} scroll={false} footer={footer}>
      <DayStrip
        value={date}
        onChange={value => navigation.setParams({ date: value })}
        counts={listCounts}
      />
      {!isDriver && leftOpen && leftOpen.date !== date && (
        <Notice
          tone="error"
          message={t('deliveries.leftOpen', {
            date: leftOpen.date,
            count: leftOpen.count,
          })}
          action={{
            label: t('deliveries.view'),
            onPress: () => navigation.setParams({ date: leftOpen.date }),
          }}
        />
      )}
      <PagedList
        query={{ ...day, rows: lists }}
        header={
          !isDriver &&
          waitingCount > 0 && (
            <Notice
              icon={ClipboardList}
              message={t('deliveries.waiting', { count: waitingCount })}
            />
          )
        }
        renderRow={list => (
          <ListCard
            list={list}
            onPress={() =>
              navigation.navigate('DeliveryList', { listId: list.id })
            }
          >
            <RunningLate listId={list.id} />
          </ListCard>
        )}
        empty={{
          icon: Truck,
          title: t('deliveries.noLists.title'),
          message: isDriver
            ? t('deliveries.noLists.driver')
            : t('deliveries.noLists.office'),
        }}
      />
    </Screen>
  );
}

import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ListRow,
  NumberBadge,
  PagedList,
  ProgressBar,
  Screen,
  Tabs,
} from '../../components/index.js';
import { loadingSheet } from '../../db/queries/round.js';
import { usePaper } from '../../hooks/usePaper.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatDay, formatQuantity, joinParts } from '../../i18n/format.js';
import { CheckRow } from '../deliveries/CheckRow.js';
import { ListMissing } from '../deliveries/ListMissing.js';
import { Goods } from './Goods.js';
import { tickIdOf, useLoaded } from './useLoaded.js';

function StopLoad({ stop: { seq, clientName, note, lines } }) {
  return (
    <ListRow
      leading={<NumberBadge number={seq} />}
      title={clientName}
      subtitle={note}
    >
      <Goods lines={lines} />
    </ListRow>
  );
}

export function LoadingSheetScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { listId } = route.params;
  const query = useQuery(loadingSheet, { listId });
  const paper = usePaper({ kind: 'loadingSheet', id: listId });
  const [tab, setTab] = useState('products');
  const [loadedIds, setLoadedIds] = useLoaded(listId);

  if (!query.data) {
    return <ListMissing title={t('round.loading.title')} query={query} />;
  }
  const { list, totals, stops } = query.data;
  const loaded = totals.filter(total => loadedIds.includes(tickIdOf(total)));
  const progress = t('round.loading.progress', {
    loaded: loaded.length,
    all: totals.length,
  });

  const byProduct = (
    <PagedList
      query={{ rows: totals }}
      keyOf={total => total.productId}
      renderRow={total => (
        <CheckRow
          id={tickIdOf(total)}
          chosenIds={loadedIds}
          onChange={setLoadedIds}
          title={total.name}
          value={formatQuantity(total.qty, total.unit)}
        />
      )}
    />
  );
  const byStop = (
    <PagedList
      query={{ rows: stops }}
      keyOf={stop => stop.seq}
      header={
        <AppText variant="secondary">{t('round.loading.lastFirst')}</AppText>
      }
      renderRow={stop => <StopLoad stop={stop} />}
    />
  );

  return (
    <Screen
      title={t('round.loading.title')}
      scroll={false}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Printer}
            label={t('round.print')}
            onPress={paper.print}
          />
          <Button
            label={
              list.state === 'planned'
                ? t('round.start')
                : t('deliveries.openRound')
            }
            onPress={() => navigation.popTo('Round', { listId })}
          />
        </ButtonRow>
      }
    >
      <Card>
        <AppText variant="heading">{progress}</AppText>
        <ProgressBar
          label={progress}
          value={loaded.length}
          total={totals.length}
        />
        <AppText variant="secondary">
          {joinParts(
            formatDay(list.date),
            list.driverName,
            t('deliveries.stops', { count: stops.length }),
          )}
        </AppText>
      </Card>
      <Tabs
        value={tab}
        onChange={setTab}
        tabs={[
          { value: 'products', label: t('round.loading.byProduct') },
          { value: 'stops', label: t('round.loading.byStop') },
        ]}
        renderPage={page => (page === 'products' ? byProduct : byStop)}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BarChart,
  Card,
  Donut,
  Legend,
  Row,
  Tabs,
  Touchable,
} from '../../components/index.js';
import { formatDay, formatWon } from '../../i18n/format.js';
import { ToDoList } from './ToDoList.js';
import { useToDos } from './useToDos.js';

const STAGE_TONES = {
  delivered: 'done',
  withDriver: 'active',
  noDriver: 'warning',
  failed: 'error',
};

function DeliveriesDonut({ deliveries, today }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const segments = Object.entries(STAGE_TONES).map(([stage, tone]) => ({
    label: t(`home.stages.${stage}`),
    value: deliveries[stage],
    tone,
  }));
  return (
    <Touchable onPress={() => navigate('Deliveries', { date: today })}>
      <Row gap="lg">
        <Donut
          segments={segments}
          title={`${deliveries.delivered}/${deliveries.planned}`}
          caption={t('home.done')}
        />
        <Legend segments={segments} />
      </Row>
    </Touchable>
  );
}

/** How the day is going: its deliveries, the last two weeks' sales and what needs doing. */
export function DayCard({ home, today }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('deliveries');
  const toDos = useToDos(home, today);
  const tabs = [
    { value: 'deliveries', label: t('home.tabs.deliveries') },
    { value: 'trend', label: t('home.tabs.trend') },
    { value: 'toDo', label: t('home.tabs.toDo'), count: toDos.count },
  ];
  return (
    <Card gap="md">
      <Tabs tabs={tabs} value={tab} onChange={setTab} />
      {tab === 'deliveries' && (
        <DeliveriesDonut deliveries={home.deliveries} today={today} />
      )}
      {tab === 'trend' && (
        <BarChart
          label={t('home.tabs.trend')}
          bars={home.trend.map(({ date, total }) => ({
            label: formatDay(date),
            value: total,
          }))}
          formatValue={formatWon}
          height={71}
        />
      )}
      {tab === 'toDo' && <ToDoList toDos={toDos} />}
    </Card>
  );
}

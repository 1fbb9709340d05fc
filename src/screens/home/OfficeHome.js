import { formatNumber } from '@dalguji/core/amounts.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen, StatStrip } from '../../components/index.js';
import { officeHome } from '../../db/queries/home.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatWon } from '../../i18n/format.js';
import { DayCard } from './DayCard.js';
import { HomeBody } from './HomeBody.js';
import { HomeTitle } from './HomeTitle.js';
import { MainTiles } from './MainTiles.js';
import { ModuleTiles } from './ModuleTiles.js';
import { NextSteps } from './NextSteps.js';
import { RecentActivity } from './RecentActivity.js';
import { RoundButton, RoundCard } from './RoundCard.js';
import { SetupChecklist } from './SetupChecklist.js';

function Figures({ figures, today }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <StatStrip
      stats={[
        {
          label: t('home.salesToday'),
          value: formatWon(figures.salesToday),
          onPress: () => navigate('Sales', { date: today }),
        },
        {
          label: t('home.receivables'),
          value: formatWon(figures.receivable),
          onPress: () => navigate('Collections'),
        },
        {
          label: t('home.lowStock'),
          value: formatNumber(figures.lowStockCount),
          tone: figures.lowStockCount > 0 ? 'warning' : undefined,
          onPress: () => navigate('Products', { lowStock: true }),
        },
      ]}
    />
  );
}

export function OfficeHome({ userId, today }) {
  const { data: home, error } = useQuery(officeHome, { userId, today });
  // An owner or clerk can take a van out too.
  const isDriving =
    home?.round && home.round.state !== 'closed' && home.round.date <= today;
  return (
    <Screen
      titleRow={<HomeTitle today={today} />}
      padded={false}
      refreshable
      loading={!home}
      error={error}
    >
      {home && (
        <HomeBody>
          <MainTiles />
          <Figures figures={home.figures} today={today} />
          <SetupChecklist setup={home.setup} />
          <NextSteps setup={home.setup} />
          {isDriving && (
            <RoundCard round={home.round} today={today}>
              <RoundButton round={home.round} today={today} />
            </RoundCard>
          )}
          <DayCard home={home} today={today} />
          <ModuleTiles />
          <RecentActivity activity={home.activity} />
        </HomeBody>
      )}
    </Screen>
  );
}

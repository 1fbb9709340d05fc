import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  EmptyState,
  IconBadge,
  MenuCard,
  Notice,
  Row,
  Screen,
  Stack,
} from '../../components/index.js';
import { driverHome } from '../../db/queries/home.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { formatWon } from '../../i18n/format.js';
import { HomeBody } from './HomeBody.js';
import { HomeTitle } from './HomeTitle.js';
import { NextRoundCard, RoundButton, RoundCard } from './RoundCard.js';

/** A delivery that the server refused shows as still to do, and must not be made twice. */
function RefusedNotice({ count }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Notice
      tone="error"
      icon={TriangleAlert}
      title={t('home.refused.title', { count })}
      message={t('home.refused.hint')}
      action={{
        label: t('home.refused.open'),
        onPress: () => navigate('Attention'),
      }}
    />
  );
}

function NoRound() {
  const { t } = useTranslation();
  const { syncNow } = useSyncStatus();
  return (
    <Card>
      <EmptyState
        icon={Truck}
        title={t('home.round.none')}
        message={t('home.round.noneHint')}
        action={{ label: t('home.round.check'), onPress: syncNow }}
      />
    </Card>
  );
}

function CashCollected({ collected: { cash, other } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={Banknote} tone="done" size={40} />
        <Stack gap="none" grow>
          <AppText variant="secondary">{t('home.cash.title')}</AppText>
          <AppText variant="display">{formatWon(cash)}</AppText>
          {other !== 0 && (
            <AppText variant="secondary">
              {t('home.cash.other', { amount: other })}
            </AppText>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

function WorkLogCard({ workLog }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const hours = workLog && `${workLog.startTime} ~ ${workLog.endTime ?? ''}`;
  return (
    <MenuCard
      icon={NotebookPen}
      title={t('common.menu.WorkLog')}
      subtitle={
        hours
          ? t('home.workLog.written', { hours })
          : t('home.workLog.notWritten')
      }
      onPress={() => navigate('WorkLog')}
    />
  );
}

/** A driver's round with its one big button, his cash and his work log. Nothing else. */
export function DriverHome({ userId, today }) {
  const { data: home, error } = useQuery(driverHome, { userId, today });
  return (
    <Screen
      titleRow={<HomeTitle today={today} />}
      padded={false}
      refreshable
      loading={!home}
      error={error}
      footer={
        home?.round && <RoundButton large round={home.round} today={today} />
      }
    >
      {home && (
        <HomeBody>
          {home.refused.count > 0 && (
            <RefusedNotice count={home.refused.count} />
          )}
          {home.round ? (
            <RoundCard round={home.round} today={today} stopsShown={3} />
          ) : (
            <NoRound />
          )}
          {home.nextRound && <NextRoundCard round={home.nextRound} />}
          <CashCollected collected={home.collected} />
          <WorkLogCard workLog={home.workLog} />
        </HomeBody>
      )}
    </Screen>
  );
}

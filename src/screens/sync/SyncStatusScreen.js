import BellRing from 'lucide-react-native/icons/bell-ring';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  MenuCard,
  PagedList,
  Screen,
  SectionTitle,
  showToast,
  Stack,
} from '../../components/index.js';
import { unsentActions } from '../../db/queries/sync.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { formatAgo, joinParts } from '../../i18n/format.js';
import { actionWords } from './actionWords.js';
import { SyncSummary } from './SyncSummary.js';

function UnsentRow({ action }) {
  const { title, subject, amount } = actionWords(action);
  const subtitle = joinParts(subject, formatAgo(action.at));
  return <ListRow title={title} subtitle={subtitle} value={amount} />;
}

export function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { pending, attention } = status;
  // `pending` makes the list shrink while a long push is still going.
  const unsent = usePagedQuery(unsentActions, { pending });

  async function syncNow() {
    if (await status.syncNow()) {
      showToast(t('sync.done'));
    }
  }

  const header = (
    <Stack>
      <SyncSummary status={status} />
      <MenuCard
        icon={BellRing}
        tone={attention > 0 ? 'warning' : 'neutral'}
        title={t('sync.attention.title')}
        subtitle={
          attention > 0
            ? t('sync.attention.some', { count: attention })
            : t('sync.attention.none')
        }
        onPress={() => navigation.navigate('Attention')}
      />
      {pending > 0 && (
        <SectionTitle title={t('sync.waitingCount', { total: pending })} />
      )}
    </Stack>
  );

  return (
    <Screen
      title={t('sync.title')}
      scroll={false}
      footer={
        <Button icon={RefreshCw} label={t('sync.syncNow')} onPress={syncNow} />
      }
    >
      <PagedList
        query={unsent}
        header={header}
        renderRow={action => <UnsentRow action={action} />}
        empty={{
          icon: Send,
          title: t('sync.nothingWaiting'),
          message: t('sync.nothingWaitingHint'),
        }}
      />
    </Screen>
  );
}

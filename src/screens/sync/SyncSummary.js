import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  IconBadge,
  KeyValue,
  Row,
  Stack,
} from '../../components/index.js';
import { formatDayTime } from '../../i18n/format.js';
import { problemText } from '../../i18n/problemText.js';

const LOOKS = {
  synced: { icon: CloudCheck, tone: 'done' },
  syncing: { icon: RefreshCw, tone: 'active' },
  pending: { icon: CloudUpload, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'neutral' },
};

export function SyncSummary({ status }) {
  const { t } = useTranslation();
  const { state, problem, lastSyncAt } = status;
  return (
    <Card divided gap="md">
      <Row gap="md" align="flex-start">
        <IconBadge {...LOOKS[state]} size={48} />
        <Stack gap="xs" grow>
          <AppText variant="heading">{t(`sync.headlines.${state}`)}</AppText>
          <AppText variant="secondary">
            {t(`sync.explanations.${state}`)}
          </AppText>
          {state === 'pending' && problem ? (
            <AppText variant="secondary" tone="warning">
              {problemText(problem)}
            </AppText>
          ) : null}
        </Stack>
      </Row>
      {lastSyncAt ? (
        <KeyValue
          label={t('sync.lastSync')}
          value={formatDayTime(lastSyncAt)}
        />
      ) : null}
    </Card>
  );
}

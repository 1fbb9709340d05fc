import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { AppText, PagedList } from '../../components/index.js';
import { lateClients } from '../../db/queries/rhythms.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { LateClientCard } from './LateClientCard.js';

export function LateClients() {
  const { t } = useTranslation();
  const query = usePagedQuery(lateClients, { today: useToday() });
  return (
    <PagedList
      query={query}
      header={
        query.rows.length > 0 && (
          <AppText variant="secondary">{t('calendar.late.about')}</AppText>
        )
      }
      empty={{
        icon: CircleCheck,
        tone: 'done',
        title: t('calendar.late.none'),
        message: t('calendar.late.noneHint'),
      }}
      renderRow={client => <LateClientCard client={client} />}
    />
  );
}

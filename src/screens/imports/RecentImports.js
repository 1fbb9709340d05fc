import { useTranslation } from 'react-i18next';
import {
  Card,
  LinkButton,
  ListRow,
  StatusChip,
} from '../../components/index.js';
import { recentImports } from '../../db/queries/imports.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatAgo, joinParts } from '../../i18n/format.js';
import { useUndoImport } from './useUndoImport.js';

const MOST_SHOWN = 30;

function Standing({ record }) {
  const { t } = useTranslation();
  const undo = useUndoImport();
  if (record.undone) {
    return <StatusChip tone="neutral" label={t('imports.recent.undone')} />;
  }
  return record.isAssigned ? (
    <StatusChip tone="active" label={t('imports.recent.assigned')} />
  ) : (
    <LinkButton label={t('imports.undo.action')} onPress={() => undo(record)} />
  );
}

export function RecentImports() {
  const { t } = useTranslation();
  const { data: records = [] } = useQuery(recentImports, { limit: MOST_SHOWN });
  return (
    records.length > 0 && (
      <Card divided gap="xs" title={t('imports.recent.title')}>
        {records.map(record => (
          <ListRow
            key={record.id}
            flat
            title={record.fileName}
            subtitle={joinParts(
              t('orders.count', { count: record.orderCount }),
              formatAgo(record.at),
            )}
            trailing={<Standing record={record} />}
          />
        ))}
      </Card>
    )
  );
}

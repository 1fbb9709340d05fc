import { formatNumber } from '@dalguji/core/amounts.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  PagedList,
  Stack,
  StatStrip,
} from '../../../components/index.js';
import { PeriodPicker } from '../../../components/period/PeriodPicker.js';
import { documentList } from '../../../db/queries/documentLists.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { formatDay, formatWon } from '../../../i18n/format.js';
import { DocumentCard } from '../DocumentCard.js';

export function PeriodTotals({ period, totals }) {
  const { t } = useTranslation();
  return (
    <>
      <PeriodPicker {...period.picker} />
      {(totals?.count > 0 || totals?.returns < 0) && (
        <StatStrip
          stats={[
            {
              label: t('documents.list.count'),
              value: formatNumber(totals.count),
            },
            {
              label: t('documents.list.returns'),
              value: formatWon(totals.returns),
            },
            { label: t('common.total'), value: formatWon(totals.total) },
          ]}
        />
      )}
    </>
  );
}

/** One tab of the list, or a search's matches, under a heading for each day. */
export function DocumentPage({ args, ...list }) {
  const query = usePagedQuery(documentList, args);
  const startsDay = index =>
    query.rows[index - 1]?.date !== query.rows[index]?.date;
  return (
    <PagedList
      query={query}
      renderRow={(document, index) => (
        <Stack gap="sm">
          {startsDay(index) && (
            <AppText variant="label" tone="neutral">
              {formatDay(document.date)}
            </AppText>
          )}
          <DocumentCard document={document} />
        </Stack>
      )}
      {...list}
    />
  );
}

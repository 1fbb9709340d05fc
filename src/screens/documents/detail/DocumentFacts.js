import { leftOn } from '@dalguji/core/books/ledger/settle.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  KeyValue,
  Row,
  StatusChip,
} from '../../../components/index.js';
import { formatDate } from '../../../i18n/format.js';
import { chipOf } from '../wording.js';

/** Whose document it is, when it was made and under which numbers. */
export function DocumentFacts({ document, entry, author, children }) {
  const { t } = useTranslation();
  const { parties, number, provisionalNumber, date, note } = document;
  const unpaid = entry ? leftOn(entry) : 0;
  return (
    <Card>
      <Row spread>
        <AppText variant="heading" grow>
          {parties.client.name}
        </AppText>
        <StatusChip {...chipOf({ ...document, unpaid })} />
      </Row>
      <Divider />
      <KeyValue label={t('common.date')} value={formatDate(date)} />
      <KeyValue label={t('documents.number')} value={number} />
      <KeyValue
        label={t('documents.provisionalNumber')}
        value={provisionalNumber}
      />
      {!number && (
        <AppText variant="secondary" align="right">
          {t('documents.detail.provisional')}
        </AppText>
      )}
      <KeyValue
        label={t('documents.detail.enteredBy')}
        value={author?.displayName}
      />
      <KeyValue label={t('common.note')} value={note} />
      {children}
    </Card>
  );
}

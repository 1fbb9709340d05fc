import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Notice } from '../../components/index.js';
import {
  cancelledAfterExport,
  forgetExports,
} from '../../db/queries/hometaxExports.js';
import { useDb } from '../../hooks/useDb.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatWon } from '../../i18n/format.js';
import { useMarkFiled } from './useMarkFiled.js';

/** Asks about each invoice that was sent and then cancelled. A filed one is offset. */
export function CancelledAfterExport() {
  const { t } = useTranslation();
  const db = useDb();
  const markFiled = useMarkFiled();
  const { data: invoices = [] } = useQuery(cancelledAfterExport);

  return invoices.map(({ id, name, total }) => (
    <Card key={id}>
      <Notice
        message={t('taxInvoices.hometax.cancelledSince', {
          name,
          total: formatWon(total),
        })}
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('taxInvoices.hometax.wasNotIssued')}
          onPress={() => forgetExports(db, [id])}
        />
        <Button
          variant="tonal"
          label={t('taxInvoices.hometax.wasIssued')}
          onPress={() => markFiled([id])}
        />
      </ButtonRow>
    </Card>
  ));
}

import { OFFICE } from '@dalguji/core/roles.js';
import Ban from 'lucide-react-native/icons/ban';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Notice,
  Screen,
  SuccessTick,
} from '../../../components/index.js';
import { documentDetail } from '../../../db/queries/documents.js';
import { usePaper } from '../../../hooks/usePaper.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useUser } from '../../../hooks/useUser.js';
import { formatDayTime } from '../../../i18n/format.js';
import { DocumentCard } from '../DocumentCard.js';
import { DeliveryProof } from './DeliveryProof.js';
import {
  DocumentLines,
  DocumentTotals,
  OpenBill,
  SaleMargin,
} from './DocumentAmounts.js';
import { DocumentChanges } from './DocumentChanges.js';
import { DocumentFacts } from './DocumentFacts.js';
import { DocumentFooter } from './DocumentFooter.js';

export function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { docId, saved } = route.params;
  const paper = usePaper({ kind: 'document', id: docId });
  const { data, error } = useQuery(documentDetail, { docId });
  if (!data) {
    return <Screen title={t('documents.title')} loading error={error} />;
  }

  const { document, related } = data;
  const { kind, voidedAt } = document;
  const isOpenToOffice = !voidedAt && OFFICE.includes(role);
  const shareReceipt = {
    icon: ReceiptText,
    label: t('documents.detail.shareReceipt'),
    onPress: paper.shareReceipt,
  };

  return (
    <Screen
      title={t(`documents.kinds.${kind}`)}
      action={kind === 'sale' ? shareReceipt : undefined}
      footer={<DocumentFooter document={document} paper={paper} />}
    >
      {saved && !voidedAt && (
        <SuccessTick
          title={t(`documents.${kind}.saved`)}
          message={t('documents.detail.savedHint')}
        />
      )}
      {voidedAt ? (
        <Notice
          tone="error"
          icon={Ban}
          message={t('documents.detail.voided', {
            time: formatDayTime(voidedAt),
          })}
        />
      ) : null}
      <DocumentFacts {...data}>
        {isOpenToOffice && <DocumentChanges {...data} />}
      </DocumentFacts>
      <DocumentLines lines={document.lines} />
      <DocumentTotals document={document} />
      <OpenBill {...data} />
      {isOpenToOffice && kind === 'sale' && <SaleMargin {...data} />}
      <DeliveryProof document={document} />
      {related.length > 0 && (
        <Card divided title={t('documents.detail.related')}>
          {related.map(other => (
            <DocumentCard key={other.id} flat hideClient document={other} />
          ))}
        </Card>
      )}
    </Screen>
  );
}

import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  PagedList,
  PickerButton,
  Sheet,
} from '../../../components/index.js';
import { clientDocuments } from '../../../db/queries/documents.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { DocumentCard } from '../DocumentCard.js';

const ORIGINAL_OF = { saleReturn: 'sale', purchaseReturn: 'purchase' };

function Originals({ kind, clientId, onPick }) {
  const { t } = useTranslation();
  const query = usePagedQuery(clientDocuments, {
    clientId,
    kind: ORIGINAL_OF[kind],
  });
  return (
    <PagedList
      query={query}
      header={
        <ListRow
          title={t('documents.return.noOriginal')}
          subtitle={t(`documents.${kind}.noOriginalHint`)}
          onPress={() => onPick(null)}
        />
      }
      renderRow={document => (
        <DocumentCard
          hideClient
          document={document}
          onPress={() => onPick(document.id)}
        />
      )}
    />
  );
}

/** The document that goods come back from, or none. */
export function OriginalSelect({ kind, values, onChange }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const label = t(`documents.${kind}.original`);

  function pick(id) {
    sheet.close();
    return onChange(id);
  }

  return (
    <>
      <PickerButton
        icon={ReceiptText}
        label={label}
        text={
          values.originalId
            ? values.originalNumber
            : t('documents.return.noOriginal')
        }
        onPress={sheet.open}
      />
      <Sheet {...sheet.props} tall scroll={false} title={label}>
        <Originals kind={kind} clientId={values.clientId} onPick={pick} />
      </Sheet>
    </>
  );
}

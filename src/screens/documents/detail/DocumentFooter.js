import { isReturn } from '@dalguji/core/books/kinds.js';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/index.js';
import { useUser } from '../../../hooks/useUser.js';
import { PaperButtons } from '../../money/PaperButtons.js';

/** The one thing that may follow besides paper, as a button's props, or null. */
function useNextStep({ id, kind, status, taxInvoiceId, correctionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const opening = (screen, params) => () => navigation.push(screen, params);

  if (role === 'driver') {
    return null;
  }
  if (correctionId) {
    return {
      label: t('documents.correction.show'),
      onPress: opening('Document', { docId: correctionId }),
    };
  }
  if (status === 'voided' && !isReturn(kind)) {
    return {
      icon: Copy,
      label: t('documents.actions.copy'),
      onPress: opening('DocumentForm', { kind, copyOf: id }),
    };
  }
  if (taxInvoiceId) {
    return {
      label: t('documents.detail.showInvoice'),
      onPress: opening('TaxInvoice', { invoiceId: taxInvoiceId }),
    };
  }
  if (kind === 'sale' && role === 'owner') {
    return {
      label: t('documents.detail.issueInvoice'),
      onPress: opening('IssueTaxInvoice', { docId: id }),
    };
  }
  return null;
}

export function DocumentFooter({ document, paper }) {
  const nextStep = useNextStep(document);
  return (
    <>
      {nextStep && <Button variant="secondary" {...nextStep} />}
      <PaperButtons paper={paper} />
    </>
  );
}

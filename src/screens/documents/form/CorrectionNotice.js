import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.js';

/** What saving a correction does to the document that it `replaces`. */
export function CorrectionNotice({
  replaces: { number, returnCount, hasTaxInvoice },
}) {
  const { t } = useTranslation();
  const sentences = [
    t('documents.correction.replaces'),
    returnCount > 0 &&
      t('documents.correction.returns', { count: returnCount }),
    hasTaxInvoice && t('documents.correction.taxInvoice'),
  ];
  return (
    <Notice
      tone="active"
      icon={Pencil}
      title={t('documents.correction.of', { number })}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

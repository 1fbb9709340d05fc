import { sumOf } from '@dalguji/core/amounts.js';
import { isReturn, RETURN_OF } from '@dalguji/core/books/kinds.js';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  LinkButton,
  Row,
  showToast,
  useConfirm,
} from '../../../components/index.js';
import { usePerform } from '../../../hooks/usePerform.js';

/** A posted document is never edited: it is returned against, voided, or replaced by a copy. */
export function DocumentChanges({
  document: { id, kind, taxInvoiceId },
  related,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const perform = usePerform();
  const confirm = useConfirm();

  async function voidAfterAsking() {
    const returns = related.filter(
      other => isReturn(other.kind) && other.status === 'posted',
    );
    const sentences = [
      t('documents.actions.voidMessage'),
      returns.length > 0 &&
        t('documents.actions.voidsReturns', {
          count: returns.length,
          amount: -sumOf(returns, 'total'),
        }),
      taxInvoiceId && t('documents.actions.voidsTaxInvoice'),
    ];
    const isSure = await confirm({
      title: t('documents.actions.voidTitle'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('documents.actions.voidIt'),
      cancelLabel: t('documents.actions.keep'),
      danger: true,
    });
    if (isSure) {
      await perform('voidDocument', { id });
      showToast(t('documents.actions.voided'));
    }
  }

  const addReturn = () =>
    navigation.push('ReturnForm', { kind: RETURN_OF[kind], originalId: id });
  const correct = () => navigation.push('DocumentForm', { kind, copyOf: id });

  return (
    <>
      <Divider />
      <Row wrap justify="space-around">
        {!isReturn(kind) && (
          <>
            <LinkButton
              icon={Undo2}
              label={t('documents.actions.return')}
              onPress={addReturn}
            />
            <LinkButton
              icon={Pencil}
              label={t('documents.actions.correct')}
              onPress={correct}
            />
          </>
        )}
        <LinkButton
          icon={Ban}
          tone="error"
          label={t('documents.actions.void')}
          onPress={voidAfterAsking}
        />
      </Row>
    </>
  );
}

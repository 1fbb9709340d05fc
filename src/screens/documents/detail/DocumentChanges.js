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

/** A posted document is never edited: it is returned against, voided, or voided and entered again. */
export function DocumentChanges({ document: { id, kind } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const perform = usePerform();
  const confirm = useConfirm();

  async function voidAfterAsking(title, then) {
    const isSure = await confirm({
      title,
      message: t('documents.actions.voidMessage'),
      confirmLabel: t('documents.actions.voidIt'),
      cancelLabel: t('documents.actions.keep'),
      danger: true,
    });
    if (isSure) {
      await perform('voidDocument', { id });
      then();
    }
  }

  const addReturn = () =>
    navigation.push('ReturnForm', { kind: RETURN_OF[kind], originalId: id });
  const correct = () =>
    voidAfterAsking(t('documents.actions.correctTitle'), () =>
      navigation.push('DocumentForm', { kind, copyOf: id }),
    );
  const cancel = () =>
    voidAfterAsking(t('documents.actions.voidTitle'), () =>
      showToast(t('documents.actions.voided')),
    );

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
          onPress={cancel}
        />
      </Row>
    </>
  );
}

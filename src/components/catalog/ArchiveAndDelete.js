import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { usePerform } from '../../hooks/usePerform.js';
import { problemText } from '../../i18n/problemText.js';
import { LinkButton } from '../buttons/LinkButton.js';
import { showToast } from '../feedback/toast.js';
import { Row } from '../layout/Row.js';
import { useConfirm } from '../sheets/ConfirmProvider.js';

const AREAS = {
  products: {
    archiveOp: 'archiveProduct',
    deleteOp: 'deleteProduct',
    whenInUse: 'products.inUse',
  },
  clients: {
    archiveOp: 'archiveClient',
    deleteOp: 'deleteClient',
    whenInUse: 'clients.hasHistory',
  },
};

/** The two ways to be rid of a product or client. One with a history is offered the archive. */
export function ArchiveAndDelete({
  area,
  record: { id, name, archived },
  onDeleted,
}) {
  const { t } = useTranslation();
  const perform = usePerform();
  const confirm = useConfirm();
  const { archiveOp, deleteOp, whenInUse } = AREAS[area];

  async function setArchived(value) {
    await perform(archiveOp, { id, archived: value });
    showToast(t(`${area}.${value ? 'archivedToast' : 'restoredToast'}`));
  }

  async function offerArchive() {
    const question = {
      title: t(`${area}.cannotDelete`),
      message: problemText(whenInUse),
      confirmLabel: t('common.archive'),
    };
    if (await confirm(question)) {
      await setArchived(true);
    }
  }

  async function remove() {
    const question = {
      title: t(`${area}.deleteTitle`, { name }),
      message: t(`${area}.deleteMessage`),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) {
      return;
    }
    try {
      await perform(deleteOp, { id });
      showToast(t('common.deleted'));
      onDeleted();
    } catch (error) {
      if (error.code !== whenInUse || archived) {
        throw error;
      }
      await offerArchive();
    }
  }

  return (
    <Row justify="space-evenly" wrap>
      {archived ? (
        <LinkButton
          icon={ArchiveRestore}
          label={t('common.unarchive')}
          onPress={() => setArchived(false)}
        />
      ) : (
        <LinkButton
          icon={Archive}
          label={t('common.archive')}
          onPress={() => setArchived(true)}
        />
      )}
      <LinkButton
        icon={Trash}
        tone="error"
        label={t('common.delete')}
        onPress={remove}
      />
    </Row>
  );
}

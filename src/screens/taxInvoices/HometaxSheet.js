import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Icon,
  IconBadge,
  ListRow,
  Loading,
  Notice,
  NumberBadge,
  Row,
  Sheet,
  showToast,
  useConfirm,
} from '../../components/index.js';
import { useSheet } from '../../hooks/useSheet.js';
import { BuyerDetailsSheet } from './BuyerDetailsSheet.js';
import { useHometaxFiles } from './useHometaxFiles.js';

const Step = ({ number, text }) => (
  <Row gap="md">
    <NumberBadge number={number} />
    <AppText grow>{text}</AppText>
  </Row>
);

function Steps({ selection, onFiled }) {
  const { t } = useTranslation();
  const upload = useHometaxFiles(selection);
  const confirm = useConfirm();
  const buyerSheet = useSheet();
  if (!upload) {
    return <Loading />;
  }
  const count = upload.unfiledIds.length;

  async function markFiled() {
    const question = {
      title: t('taxInvoices.hometax.confirmTitle'),
      message: t('taxInvoices.hometax.confirmMessage'),
      confirmLabel: t('taxInvoices.hometax.confirm'),
    };
    if (await confirm(question)) {
      await upload.markFiled();
      onFiled();
      showToast(t('taxInvoices.hometax.marked', { count }));
    }
  }

  return (
    <>
      {upload.incompleteClients.map(client => (
        <Notice
          key={client.id}
          message={t('taxInvoices.hometax.noRepresentative', client)}
          action={{
            label: t('taxInvoices.hometax.enterName'),
            onPress: () => buyerSheet.open(client),
          }}
        />
      ))}
      {upload.filedCount > 0 && (
        <Notice
          message={t('taxInvoices.hometax.alreadyFiled', {
            count: upload.filedCount,
          })}
        />
      )}
      <Step number={1} text={t('taxInvoices.hometax.send')} />
      {upload.files.map(file => (
        <ListRow
          key={file.name}
          leading={<IconBadge icon={FileSpreadsheet} tone="done" />}
          title={t(`taxInvoices.hometax.files.${file.taxType}`, {
            count: file.count,
          })}
          subtitle={file.name}
          trailing={<Icon icon={Share2} tone="active" />}
          onPress={() => upload.share(file)}
        />
      ))}
      <Step number={2} text={t('taxInvoices.hometax.upload')} />
      {upload.hasAmendments && (
        <Notice tone="active" message={t('taxInvoices.hometax.amendments')} />
      )}
      {count > 0 && (
        <>
          <Step number={3} text={t('taxInvoices.hometax.comeBack')} />
          <Button
            variant="secondary"
            label={t('taxInvoices.hometax.markFiled', { count })}
            onPress={markFiled}
          />
        </>
      )}
      <BuyerDetailsSheet sheet={buyerSheet} />
    </>
  );
}

/** Takes the user through filing: share the sheets, upload them, mark them filed. */
export function HometaxSheet({
  visible,
  onClose,
  selection,
  onFiled = onClose,
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('taxInvoices.hometax.title')}
      onClose={onClose}
    >
      <Steps selection={selection} onFiled={onFiled} />
    </Sheet>
  );
}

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
} from '../../components/index.js';
import { useSheet } from '../../hooks/useSheet.js';
import { BuyerDetailsSheet } from './BuyerDetailsSheet.js';
import { CancelledAfterExport } from './CancelledAfterExport.js';
import { useHometaxFiles } from './useHometaxFiles.js';
import { useMarkFiled } from './useMarkFiled.js';

const Step = ({ number, text }) => (
  <Row gap="md">
    <NumberBadge number={number} />
    <AppText grow>{text}</AppText>
  </Row>
);

function Steps({ selection, onFiled }) {
  const { t } = useTranslation();
  const upload = useHometaxFiles(selection);
  const markFiled = useMarkFiled(onFiled);
  const buyerSheet = useSheet();
  if (!upload) {
    return <Loading />;
  }
  const count = upload.sentIds.length;
  const sentChip = { label: t('taxInvoices.hometax.sent'), tone: 'done' };

  return (
    <>
      <CancelledAfterExport />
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
            count: file.invoiceIds.length,
          })}
          chip={file.sent ? sentChip : null}
          subtitle={file.name}
          trailing={<Icon icon={Share2} tone="active" />}
          onPress={() => upload.share(file)}
        />
      ))}
      {upload.halfSentCount > 0 && (
        <Notice
          tone="active"
          message={t('taxInvoices.hometax.halfSent', {
            count: upload.halfSentCount,
          })}
        />
      )}
      <Step number={2} text={t('taxInvoices.hometax.upload')} />
      {upload.hasAmendments && (
        <Notice tone="active" message={t('taxInvoices.hometax.amendments')} />
      )}
      {upload.unfiledCount > 0 && (
        <>
          <Step number={3} text={t('taxInvoices.hometax.comeBack')} />
          <Button
            variant="secondary"
            label={
              count > 0
                ? t('taxInvoices.hometax.markFiled', { count })
                : t('taxInvoices.markFiled')
            }
            disabled={count === 0}
            onPress={() => markFiled(upload.sentIds)}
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

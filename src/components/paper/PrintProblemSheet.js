import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice.js';
import { usePermission } from '../../hooks/usePermission.js';
import { problemText } from '../../i18n/problemText.js';
import { AppText, Button, ButtonRow, IconBadge, Row, Sheet } from '../index.js';
import { PrinterSearchSheet } from './PrinterSearchSheet.js';

const ABOUT_BLUETOOTH = [
  'printing.bluetoothOff',
  'printing.permissionRefused',
  'printing.permissionBlocked',
];

/** Why a print failed, with the two ways on: try again, or send a PDF instead. */
export function PrintProblemSheet({ problem, job, onRetry, onClose }) {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const askForBluetooth = usePermission('bluetooth');
  const [searching, setSearching] = useState(false);
  const needsPairing = problem.code === 'printing.notPaired';

  const pair = async () => setSearching(await askForBluetooth());

  function printNow() {
    onClose();
    onRetry();
  }

  async function share() {
    await job.sharePdf();
    onClose();
  }

  if (searching) {
    return <PrinterSearchSheet visible onPaired={printNow} onClose={onClose} />;
  }

  const footer = (
    <ButtonRow>
      {job.sharePdf && (
        <Button
          variant="secondary"
          icon={Share2}
          label={t('printing.sharePdf')}
          onPress={share}
        />
      )}
      {needsPairing ? (
        <Button label={t('printing.pair')} onPress={pair} />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
    </ButtonRow>
  );

  return (
    <Sheet
      visible
      title={needsPairing ? t('printing.pairFirst') : t('printing.failed')}
      onClose={onClose}
      footer={footer}
    >
      <Row gap="md">
        <IconBadge
          icon={ABOUT_BLUETOOTH.includes(problem.code) ? BluetoothOff : Printer}
          tone={needsPairing ? 'accent' : 'error'}
        />
        <AppText role="alert" grow>
          {problemText(problem)}
        </AppText>
      </Row>
      {problem.code === 'printing.permissionBlocked' && (
        <Button
          variant="tonal"
          label={t('common.permissions.openSettings')}
          onPress={() => permissions.openSettings()}
        />
      )}
    </Sheet>
  );
}

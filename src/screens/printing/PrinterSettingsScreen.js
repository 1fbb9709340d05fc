import { sampleSlip } from '@dalguji/core/paper/sampleSlip.js';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, SectionTitle } from '../../components/index.js';
import { PrinterSearchSheet } from '../../components/paper/PrinterSearchSheet.js';
import { SlipView } from '../../components/paper/SlipView.js';
import { usePermission } from '../../hooks/usePermission.js';
import { usePrinter } from '../../hooks/usePrinter.js';
import { useToday } from '../../hooks/useToday.js';
import { useUser } from '../../hooks/useUser.js';
import { PrinterCard } from './PrinterCard.js';
import { PrinterOptionsCard } from './PrinterOptionsCard.js';
import { ReceiptTextCard } from './ReceiptTextCard.js';
import { TestPageSheet } from './TestPageSheet.js';
import { useReceiptText } from './useReceiptText.js';
import { useTestPage } from './useTestPage.js';

export function PrinterSettingsScreen() {
  const { t } = useTranslation();
  const { paired } = usePrinter();
  const isOwner = useUser().role === 'owner';
  const today = useToday();
  const receiptText = useReceiptText();
  const testPage = useTestPage();
  const askForBluetooth = usePermission('bluetooth');
  const [searching, setSearching] = useState(false);

  const search = async () => setSearching(await askForBluetooth());
  const endSearch = () => setSearching(false);

  const printerButton = paired ? (
    <Button
      icon={Printer}
      label={t('printing.test.print')}
      onPress={testPage.print}
    />
  ) : (
    <Button
      icon={BluetoothSearching}
      label={t('printing.search.start')}
      onPress={search}
    />
  );
  const saveButton = (
    <Button label={t('common.save')} onPress={receiptText.save} />
  );

  return (
    <Screen
      title={t('printing.title')}
      footer={receiptText.isDirty ? saveButton : printerButton}
    >
      <PrinterCard onSearch={search} />
      <PrinterOptionsCard />
      {isOwner && <ReceiptTextCard control={receiptText.control} />}
      <SectionTitle title={t('printing.preview')} />
      <SlipView slip={sampleSlip(receiptText.business, today)} />

      <PrinterSearchSheet
        visible={searching}
        onPaired={endSearch}
        onClose={endSearch}
      />
      <TestPageSheet {...testPage.question} />
    </Screen>
  );
}

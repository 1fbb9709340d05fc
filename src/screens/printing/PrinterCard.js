import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  IconBadge,
  Row,
  Stack,
  StatusChip,
  useConfirm,
} from '../../components/index.js';
import { printerKind } from '../../components/paper/printerKind.js';
import { usePrinter } from '../../hooks/usePrinter.js';

/** The paired printer, or what kind to pair. */
export function PrinterCard({ onSearch }) {
  const { t } = useTranslation();
  const { printer, paired } = usePrinter();
  const confirm = useConfirm();

  async function forget() {
    const question = {
      title: t('printing.forget.title', paired),
      message: t('printing.forget.message'),
      confirmLabel: t('printing.forget.confirm'),
      danger: true,
    };
    if (await confirm(question)) {
      await printer.forget();
    }
  }

  return (
    <Card gap="md">
      <Row gap="md">
        <IconBadge icon={Printer} tone={paired ? 'done' : 'accent'} />
        <Stack gap="xxs" grow>
          <AppText variant="strong">
            {paired?.name ?? t('printing.noPrinter')}
          </AppText>
          <AppText variant="secondary">
            {paired ? printerKind(paired) : t('printing.whichPrinters')}
          </AppText>
        </Stack>
        {paired && <StatusChip label={t('printing.paired')} tone="done" />}
      </Row>
      {paired && (
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('printing.change')}
            onPress={onSearch}
          />
          <Button
            variant="outline"
            label={t('printing.forget.button')}
            onPress={forget}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

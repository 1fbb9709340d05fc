import { KOREAN_SAMPLE } from '@dalguji/core/paper/testSlip.js';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  Sheet,
} from '../../components/index.js';

/** Asks whether the test page's Korean line came out readable. */
export function TestPageSheet({ visible, onClose, onAnswer }) {
  const { t } = useTranslation();
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('printing.test.no')}
        onPress={() => onAnswer('garbled')}
      />
      <Button
        label={t('printing.test.yes')}
        onPress={() => onAnswer('readable')}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      visible={visible}
      title={t('printing.test.question')}
      onClose={onClose}
      footer={footer}
    >
      <Card tone="brand">
        <AppText variant="title" align="center">
          {KOREAN_SAMPLE}
        </AppText>
      </Card>
      <AppText variant="secondary">{t('printing.test.hint')}</AppText>
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText, Card, TextField } from '../../components/index.js';

const FIELDS = ['receiptHeader', 'receiptFooter', 'bankAccount'];

export function ReceiptTextCard({ control }) {
  const { t } = useTranslation();
  return (
    <Card title={t('printing.text.title')} gap="md">
      {FIELDS.map(name => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`printing.text.${name}`)}
          placeholder={t(`printing.text.${name}Example`)}
          multiline={name === 'receiptFooter'}
        />
      ))}
      <AppText variant="secondary">{t('printing.text.everyPhone')}</AppText>
    </Card>
  );
}

import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet.js';
import { IconButton } from '../buttons/IconButton.js';
import { AmountField, ChoiceField, TextField } from '../inputs/fields.js';
import { Row } from '../layout/Row.js';
import { ScannerSheet } from '../sheets/ScannerSheet.js';

const TAX_TYPES = ['taxable', 'exempt'];

/** What a product is called and known by. */
export function ProductNameFields({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const scanner = useSheet();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('products.fields.name')}
      />
      <Row gap="md" align="flex-start">
        <TextField
          control={control}
          name="code"
          label={t('products.fields.code')}
          autoCapitalize="characters"
          autoCorrect={false}
          grow
        />
        <TextField
          control={control}
          name="unit"
          label={t('products.fields.unit')}
          placeholder={t('products.hints.unit')}
          autoCapitalize="none"
          grow
        />
      </Row>
      <TextField
        control={control}
        name="barcode"
        label={t('products.fields.barcode')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={ScanBarcode}
            label={t('common.scanner.title')}
            onPress={scanner.open}
          />
        }
      />
      <ScannerSheet
        {...scanner.props}
        onScan={code =>
          setValue('barcode', code, { shouldDirty: true, shouldValidate: true })
        }
      />
    </>
  );
}

export function ProductPriceFields({ form: { control } }) {
  const { t } = useTranslation();
  return (
    <>
      <AmountField
        control={control}
        name="buyPrice"
        label={t('products.fields.buyPrice')}
        placeholder="0"
      />
      <AmountField
        control={control}
        name="sellPrice"
        label={t('products.fields.sellPrice')}
      />
      <ChoiceField
        control={control}
        name="taxType"
        label={t('products.fields.taxType')}
        hint={t('products.hints.taxType')}
        options={TAX_TYPES.map(value => ({
          value,
          label: t(`common.taxTypes.${value}`),
        }))}
      />
    </>
  );
}

import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { clientPriceFields } from '@dalguji/core/catalog/prices.js';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  FormSheet,
  LinkButton,
  StatStrip,
} from '../../components/index.js';
import { useZodForm } from '../../hooks/useZodForm.js';
import { formatWon } from '../../i18n/format.js';

export const NO_PRICES = { finalUnitPrice: null, sellingUnitPrice: null };

const schema = clientPriceFields.pick({
  finalUnitPrice: true,
  sellingUnitPrice: true,
});

/** Sets one product's two prices for a client. */
export function PriceSheet({ product, onSave, onClose }) {
  const { t } = useTranslation();
  const { finalUnitPrice, sellingUnitPrice } = product;
  const { control, formState, handleSubmit } = useZodForm(schema, {
    finalUnitPrice,
    sellingUnitPrice,
  });

  async function save(prices) {
    await onSave(prices);
    onClose();
  }

  return (
    <FormSheet
      title={nameWithSize(product)}
      isDirty={formState.isDirty}
      onSave={handleSubmit(save)}
      onClose={onClose}
    >
      <StatStrip
        stats={[
          {
            label: t('products.fields.buyPrice'),
            value: formatWon(product.buyPrice),
          },
          {
            label: t('clients.prices.usualPrice'),
            value: formatWon(product.sellPrice),
          },
        ]}
      />
      <AmountField
        control={control}
        name="finalUnitPrice"
        label={t('clients.prices.final')}
        hint={t('clients.prices.finalHint')}
      />
      <AmountField
        control={control}
        name="sellingUnitPrice"
        label={t('clients.prices.selling')}
        hint={t('clients.prices.sellingHint')}
      />
      {product.source !== 'product' && (
        <LinkButton
          tone="error"
          label={t('clients.prices.remove')}
          onPress={() => save(NO_PRICES)}
        />
      )}
    </FormSheet>
  );
}

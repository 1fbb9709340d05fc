import { useTranslation } from 'react-i18next';
import { CatalogFormPage } from '../../components/catalog/CatalogFormPage.js';
import {
  ProductNameFields,
  ProductPriceFields,
} from '../../components/catalog/ProductFields.js';
import { useProductForm } from '../../components/catalog/useCatalogForm.js';
import {
  Card,
  Fold,
  QtyField,
  Screen,
  TextField,
} from '../../components/index.js';
import { productToEdit } from '../../db/queries/products.js';
import { useQuery } from '../../hooks/useQuery.js';

function ProductForm({ title, product }) {
  const { t } = useTranslation();
  const { form, submit } = useProductForm(product);
  const { isDirty, errors } = form.formState;

  return (
    <CatalogFormPage
      area="products"
      title={title}
      record={product}
      isDirty={isDirty}
      submit={submit}
    >
      <Card gap="md">
        <ProductNameFields form={form} />
      </Card>
      <Card gap="md">
        <ProductPriceFields form={form} />
      </Card>
      <Fold
        title={t('products.moreFields')}
        startOpen={Boolean(product.spec || product.reorderLevel)}
        forceOpen={errors.spec || errors.reorderLevel}
      >
        <TextField
          control={form.control}
          name="spec"
          label={t('products.fields.spec')}
        />
        <QtyField
          control={form.control}
          name="reorderLevel"
          label={t('products.fields.reorderLevel')}
          hint={t('products.hints.reorderLevel')}
          unit={form.watch('unit')}
          placeholder="0"
        />
      </Fold>
    </CatalogFormPage>
  );
}

export function ProductFormScreen({ route }) {
  const { t } = useTranslation();
  const { productId, barcode } = route.params ?? {};
  const {
    data: product,
    loading,
    error,
  } = useQuery(productToEdit, { productId });
  const title = productId ? t('products.edit') : t('products.new');
  if (loading || error) {
    return <Screen title={title} loading error={error} />;
  }
  return <ProductForm title={title} product={{ barcode, ...product }} />;
}

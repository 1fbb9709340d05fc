import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { ArchiveAndDelete } from '../../components/catalog/ArchiveAndDelete.js';
import {
  ProductNameFields,
  ProductPriceFields,
} from '../../components/catalog/ProductFields.js';
import { useProductForm } from '../../components/catalog/useCatalogForm.js';
import {
  Button,
  Card,
  Fold,
  Notice,
  QtyField,
  Screen,
  showToast,
  TextField,
} from '../../components/index.js';
import { productToEdit } from '../../db/queries/products.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useQuery } from '../../hooks/useQuery.js';
import { closePagesOf } from '../../navigation/closePagesOf.js';

function ProductForm({ title, product, navigation }) {
  const { t } = useTranslation();
  const { form, submit } = useProductForm(product);
  const { isDirty, errors } = form.formState;
  const leave = useLeaveGuard(isDirty);

  const save = submit(() => {
    showToast(t('common.saved'));
    leave();
  });

  return (
    <Screen
      title={title}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {product.archived && (
        <Notice
          tone="neutral"
          icon={Archive}
          message={t('products.archivedNotice')}
        />
      )}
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
      {product.id && (
        <ArchiveAndDelete
          area="products"
          record={product}
          onDeleted={() =>
            leave(() => navigation.dispatch(closePagesOf(product.id)))
          }
        />
      )}
    </Screen>
  );
}

export function ProductFormScreen({ navigation, route }) {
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
  return (
    <ProductForm
      title={title}
      product={{ barcode, ...product }}
      navigation={navigation}
    />
  );
}

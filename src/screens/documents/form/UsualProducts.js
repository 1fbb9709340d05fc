import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Icon, Stack, Touchable } from '../../../components/index.js';
import { usualProducts } from '../../../db/queries/usualProducts.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { radius, sizes, space, tones } from '../../../theme/tokens.js';

/** What this client had lately and is not on the form yet, one tap each. */
export function UsualProducts({ entry }) {
  const { t } = useTranslation();
  const { kind, pricing, values } = entry;
  const { data = [], loading } = useQuery(usualProducts, { kind, ...pricing });
  const products = data.filter(
    ({ id }) => !values.lines.some(line => line.productId === id),
  );
  if (loading || products.length === 0) {
    return null;
  }
  return (
    <Stack gap="xs">
      <AppText variant="secondary">{t('documents.form.usual')}</AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.chips}
      >
        {products.map(product => (
          <Touchable
            key={product.id}
            label={t('documents.form.addUsual', {
              name: nameWithSize(product),
            })}
            onPress={() => entry.addProduct(product)}
            style={styles.chip}
          >
            <Icon icon={Plus} tone="active" size={16} />
            <AppText variant="label" tone="active">
              {nameWithSize(product)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.chip,
    backgroundColor: tones.active.tint,
  },
});

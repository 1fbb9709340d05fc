import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Divider,
  Notice,
  Row,
  Stack,
  StatStrip,
  StatusChip,
} from '../../components/index.js';
import { formatQuantity, formatWon, joinParts } from '../../i18n/format.js';

export function StockSummary({ product }) {
  const { t } = useTranslation();
  const { onHand, unit, low, reorderLevel } = product;
  const isNegative = onHand < 0;
  const warning = isNegative
    ? { label: t('inventory.negative'), tone: 'error' }
    : { label: t('inventory.low'), tone: 'warning' };
  return (
    <>
      <Card>
        <Stack gap="xxs">
          <Row wrap>
            <AppText variant="heading">{product.name}</AppText>
            {product.archived && <StatusChip label={t('common.archived')} />}
          </Row>
          <AppText variant="secondary">
            {joinParts(
              product.code,
              product.spec,
              t(`common.taxTypes.${product.taxType}`),
              product.barcode,
            )}
          </AppText>
        </Stack>
        <Divider />
        <Row spread wrap>
          <Stack gap="none">
            <AppText variant="secondary">{t('inventory.onHand')}</AppText>
            <AppText variant="display" tone={low ? warning.tone : undefined}>
              {formatQuantity(onHand, unit)}
            </AppText>
          </Stack>
          <Stack gap="xs" align="flex-end">
            {low ? <StatusChip {...warning} /> : null}
            {reorderLevel > 0 && (
              <AppText variant="secondary">
                {t('inventory.reorderAt', {
                  qty: formatQuantity(reorderLevel, unit),
                })}
              </AppText>
            )}
          </Stack>
        </Row>
      </Card>
      {isNegative && (
        <Notice
          tone="error"
          icon={TriangleAlert}
          message={t('inventory.negativeHint')}
        />
      )}
      <StatStrip
        stats={[
          { label: t('inventory.value'), value: formatWon(product.value) },
          {
            label: t('inventory.buyPrice'),
            value: formatWon(product.buyPrice),
          },
          {
            label: t('inventory.sellPrice'),
            value: formatWon(product.sellPrice),
          },
        ]}
      />
    </>
  );
}

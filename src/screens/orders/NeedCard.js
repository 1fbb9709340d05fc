import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, ProgressBar } from '../../components/index.js';
import { formatQuantity, joinParts } from '../../i18n/format.js';

export function NeedCard({ need }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = field => ({ qty: formatQuantity(need[field], need.unit) });
  return (
    <ListRow
      title={nameWithSize(need)}
      chip={
        need.short > 0 && {
          tone: 'error',
          label: t('orders.needs.shortBy', amount('short')),
        }
      }
      subtitle={joinParts(
        t('orders.needs.stock', amount('onHand')),
        need.promised > 0 && t('orders.needs.promised', amount('promised')),
      )}
      value={amount('needed').qty}
      valueNote={t('orders.count', { count: need.orderCount })}
      onPress={() => navigation.push('ProductStock', { productId: need.id })}
    >
      {need.short > 0 && (
        <ProgressBar
          label={t('orders.needs.covered')}
          segments={[
            { value: need.covered, tone: 'done' },
            { value: need.short, tone: 'error' },
          ]}
        />
      )}
    </ListRow>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText, Row, StatusChip } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { formatDay } from '../../../i18n/format.js';

export function OrderHeading({ order }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Row align="baseline">
      <Row wrap grow>
        <AppText variant="strong">{order.clientName}</AppText>
        {order.isIncomplete && (
          <StatusChip tone="error" label={t('imports.preview.incomplete')} />
        )}
        {order.deliveryDate < today && (
          <StatusChip tone="warning" label={t('imports.preview.past')} />
        )}
      </Row>
      <AppText variant="secondary">{formatDay(order.deliveryDate)}</AppText>
    </Row>
  );
}

export function OrderNote({ order: { note } }) {
  return note ? (
    <AppText variant="label" tone="warning" numberOfLines={2}>
      {note}
    </AppText>
  ) : null;
}

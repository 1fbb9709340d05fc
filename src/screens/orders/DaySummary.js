import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Icon,
  Row,
  Stack,
  StatusChip,
} from '../../components/index.js';
import { dayNeedCounts } from '../../db/queries/orderNeeds.js';
import { useQuery } from '../../hooks/useQuery.js';
import { formatWon, joinParts } from '../../i18n/format.js';

/** A day's totals, leading to what its orders need. */
export function DaySummary({ date, totals: { count, total } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productCount, shortCount } =
    useQuery(dayNeedCounts, { date }).data ?? {};
  const chip =
    shortCount > 0
      ? {
          tone: 'error',
          label: t('orders.needs.shortCount', { count: shortCount }),
        }
      : { tone: 'done', label: t('orders.needs.enough') };
  return (
    <Card onPress={() => navigation.navigate('OrderNeeds', { date })}>
      <Row>
        <Stack gap="xs" grow>
          <AppText variant="heading">
            {joinParts(t('orders.count', { count }), formatWon(total))}
          </AppText>
          <Row wrap>
            <AppText variant="label" tone="active">
              {t('orders.needs.title')}
            </AppText>
            {productCount > 0 && <StatusChip {...chip} />}
          </Row>
        </Stack>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}

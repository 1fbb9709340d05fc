import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Row,
  Stack,
  StatusChip,
} from '../../components/index.js';
import { formatWon } from '../../i18n/format.js';
import { AgingBar } from './Aging.js';

/** A client's balance, and how old it is. A tap opens the statement. */
export function AccountCard({ account, direction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, balance, openCount, oldestDays, overdue, overLimit } =
    account;
  return (
    <Card
      onPress={() =>
        navigation.navigate('Statement', { clientId: id, direction })
      }
    >
      <Stack gap="xs">
        <Row align="flex-start">
          <Row wrap grow>
            <AppText variant="strong" numberOfLines={2}>
              {name}
            </AppText>
            {overLimit ? (
              <StatusChip tone="error" label={t('money.overLimit')} />
            ) : null}
            {balance < 0 && (
              <StatusChip
                tone="active"
                label={t(`money.${direction}.advance`)}
              />
            )}
          </Row>
          <AppText variant="heading">{formatWon(balance)}</AppText>
        </Row>
        {balance > 0 && (
          <Row spread wrap>
            <AppText variant="secondary">
              {t('money.openBills', { open: openCount, count: oldestDays })}
            </AppText>
            {overdue > 0 && (
              <AppText variant="secondary" tone="warning">
                {t('money.overdueBy', { amount: overdue })}
              </AppText>
            )}
          </Row>
        )}
      </Stack>
      {balance > 0 && <AgingBar sums={account} />}
    </Card>
  );
}

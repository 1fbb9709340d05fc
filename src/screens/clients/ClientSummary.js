import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Phone from 'lucide-react-native/icons/phone';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Notice,
  ProgressBar,
  Row,
  Stack,
  StatusChip,
  TileGrid,
} from '../../components/index.js';
import { useCall } from '../../hooks/useCall.js';
import { formatWon } from '../../i18n/format.js';
import { LocationNotice } from './LocationNotice.js';

// A client whose type was changed may still have a balance on its old side.
const buysFromUs = client =>
  client.type !== 'supplier' || client.receivable !== 0;
const sellsToUs = client => client.type !== 'customer' || client.payable !== 0;

function Balance({ direction, amount, children }) {
  const { t } = useTranslation();
  const isAhead = amount < 0;
  return (
    <Row spread wrap>
      <Stack gap="none">
        <AppText variant="secondary">
          {t(`clients.balance.${direction}${isAhead ? 'Ahead' : ''}`)}
        </AppText>
        <AppText variant="display" tone={isAhead ? 'done' : undefined}>
          {formatWon(Math.abs(amount))}
        </AppText>
      </Stack>
      {children}
    </Row>
  );
}

function CreditUse({ client: { receivable, creditLimit, overLimit } }) {
  const { t } = useTranslation();
  const isOver = overLimit > 0;
  return (
    <Stack gap="xs">
      <ProgressBar
        label={t('clients.fields.creditLimit')}
        value={receivable}
        total={creditLimit}
        tone={isOver ? 'error' : 'active'}
      />
      <AppText variant="secondary" tone={isOver ? 'error' : undefined}>
        {t(isOver ? 'clients.limit.over' : 'clients.limit.left', {
          amount: isOver ? overLimit : Math.min(-overLimit, creditLimit),
          limit: creditLimit,
        })}
      </AppText>
    </Stack>
  );
}

function Shortcuts({ client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const call = useCall();
  const tile = (name, icon, route, params) => ({
    label: t(`clients.actions.${name}`),
    icon,
    onPress: () => navigation.push(route, { clientId: client.id, ...params }),
  });

  const tiles = [
    client.phone && {
      label: t('common.call'),
      icon: Phone,
      onPress: () => call(client.phone),
    },
    buysFromUs(client) && [
      tile('collect', HandCoins, 'PaymentForm', { direction: 'receivable' }),
      tile('statement', BookOpenText, 'Statement', { direction: 'receivable' }),
      tile('calendar', CalendarDays, 'Calendar'),
    ],
    client.type === 'both' &&
      tile('newPurchase', PackagePlus, 'DocumentForm', { kind: 'purchase' }),
    sellsToUs(client) && [
      tile('pay', Wallet, 'PaymentForm', { direction: 'payable' }),
      tile(
        buysFromUs(client) ? 'supplierStatement' : 'statement',
        BookOpenText,
        'Statement',
        {
          direction: 'payable',
        },
      ),
    ],
  ];
  return <TileGrid tiles={tiles.flat().filter(Boolean)} />;
}

/** Where the client's account stands, and what is most often done about it. */
export function ClientSummary({ client }) {
  const { t } = useTranslation();
  return (
    <>
      {client.archived && (
        <Notice
          tone="neutral"
          icon={Archive}
          message={t('clients.archivedNotice')}
        />
      )}
      {client.type !== 'supplier' && client.lat === null && (
        <LocationNotice client={client} />
      )}
      <Card gap="md" divided>
        {buysFromUs(client) && (
          <Stack gap="sm">
            <Balance direction="receivable" amount={client.receivable}>
              {client.overdue > 0 && (
                <StatusChip
                  tone="error"
                  label={t('clients.balance.overdue', {
                    amount: client.overdue,
                  })}
                />
              )}
            </Balance>
            {client.creditLimit !== null && <CreditUse client={client} />}
          </Stack>
        )}
        {sellsToUs(client) && (
          <Balance direction="payable" amount={client.payable} />
        )}
        <Shortcuts client={client} />
      </Card>
    </>
  );
}

import { paymentKindOf } from '@dalguji/core/books/payments.js';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ListRow, PagedList } from '../../components/index.js';
import { clientHistory } from '../../db/queries/clientPage.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { formatShortDay, formatWon, joinParts } from '../../i18n/format.js';
import { chipOf, itemsText } from '../documents/wording.js';
import { orderChip } from '../orders/wording.js';

function paymentNameOf(payment) {
  const kind = paymentKindOf(payment);
  return kind === 'payment' ? payment.direction : kind;
}

// Each type of event as the name it goes by, its row, and where a tap leads.
const DESCRIPTIONS = {
  document: (t, document) => ({
    name: document.kind,
    row: {
      chip: chipOf(document),
      subtitle: itemsText(document),
      value: formatWon(document.total),
    },
    opens:
      document.status === 'draft'
        ? ['DocumentForm', { kind: document.kind, draftId: document.id }]
        : ['Document', { docId: document.id }],
  }),
  payment: (t, payment) => ({
    name: paymentNameOf(payment),
    row: {
      subtitle: joinParts(t(`common.methods.${payment.method}`), payment.note),
      value: formatWon(payment.amount),
      valueTone: paymentKindOf(payment) === 'payment' ? 'done' : 'error',
    },
    opens: ['Payment', { paymentId: payment.id }],
  }),
  order: (t, order) => ({
    name: 'order',
    row: {
      chip: orderChip(order),
      subtitle: t('common.items', { count: order.lines.length }),
    },
    opens: ['Order', { orderId: order.id }],
  }),
  balance: (t, { kind, clientId, direction, amount, reason }) => ({
    name: kind,
    row: {
      subtitle: joinParts(t(`clients.balance.${direction}`), reason),
      value: formatWon(amount),
    },
    opens: ['Statement', { clientId, direction }],
  }),
};

function HistoryRow({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, row, opens } = DESCRIPTIONS[event.type](t, event);
  return (
    <ListRow
      title={t(`home.events.${name}`)}
      valueNote={formatShortDay(event.date)}
      onPress={() => navigation.push(...opens)}
      {...row}
    />
  );
}

/** A client's dealings, newest first, under `children`. */
export function ClientHistory({ client, children }) {
  const { t } = useTranslation();
  const query = usePagedQuery(clientHistory, { clientId: client.id });
  return (
    <PagedList
      query={query}
      header={children}
      empty={{
        icon: ReceiptText,
        title: t('clients.history.empty'),
        message: t('clients.history.emptyHint'),
      }}
      renderRow={event => <HistoryRow event={event} />}
    />
  );
}

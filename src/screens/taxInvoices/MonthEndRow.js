import { useTranslation } from 'react-i18next';
import { Button, Checkbox, ListRow } from '../../components/index.js';
import { formatWon } from '../../i18n/format.js';

/** A client's uninvoiced sales: ticked to be issued, or waiting for its number. */
export function MonthEndRow({ client, chosen, onToggle, onEnterRegNo }) {
  const { t } = useTranslation();
  const row = {
    title: client.name,
    subtitle: t('taxInvoices.monthEnd.saleCount', {
      count: client.saleCount,
    }),
    value: formatWon(client.total),
  };
  if (client.regNo) {
    return (
      <ListRow
        {...row}
        chip={
          client.cardCount > 0 && {
            label: t('taxInvoices.monthEnd.byCard', {
              total: client.cardCount,
            }),
            tone: 'active',
          }
        }
        onPress={onToggle}
        leading={
          <Checkbox
            hideLabel
            label={client.name}
            value={chosen}
            onChange={onToggle}
          />
        }
      />
    );
  }
  return (
    <ListRow
      {...row}
      chip={{ label: t('taxInvoices.monthEnd.leftOut'), tone: 'warning' }}
    >
      <Button
        variant="tonal"
        label={t('taxInvoices.monthEnd.enterRegNo')}
        onPress={onEnterRegNo}
      />
    </ListRow>
  );
}

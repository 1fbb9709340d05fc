import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorText,
  Fold,
  ListRow,
  Screen,
  SwitchRow,
  TextField,
} from '../../components/index.js';
import { ResumedNotice } from '../../components/lines/ResumedNotice.js';
import { orderStart } from '../../db/queries/orderEntry.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { problemText } from '../../i18n/problemText.js';
import { OrderFormHead } from './OrderFormHead.js';
import { OrderFormLines } from './OrderFormLines.js';
import { useOrderForm } from './useOrderForm.js';
import { orderChip } from './wording.js';

function OrderForm({ title, start: { edited, ...start } }) {
  const { t } = useTranslation();
  const entry = useOrderForm(start);
  const { form, values, totals } = entry;
  const { errors } = form.formState;
  const items = t('common.items', { count: totals.lines.length });
  return (
    <Screen
      title={title}
      footerNote={
        totals.lines.length > 0 &&
        t('orders.form.total', { items, total: totals.total })
      }
      footer={
        <>
          {errors.lines && (
            <ErrorText
              message={problemText(
                (errors.lines.root ?? errors.lines).message,
                'common.tooLarge',
              )}
            />
          )}
          <Button label={t('orders.form.save')} onPress={entry.save} />
        </>
      }
    >
      {values.resumed && <ResumedNotice />}
      {edited ? (
        <ListRow
          title={edited.clientName}
          chip={orderChip(edited)}
          subtitle={t('orders.detail.due', { date: edited.deliveryDate })}
        />
      ) : (
        <OrderFormHead entry={entry} />
      )}
      <OrderFormLines entry={entry} />
      <Fold
        title={t(edited ? 'common.note' : 'orders.form.more')}
        startOpen={Boolean(start.note)}
        forceOpen={Boolean(errors.note)}
      >
        <TextField
          control={form.control}
          name="note"
          label={t('orders.form.note')}
          multiline
        />
        {!edited && (
          <SwitchRow
            label={t('orders.form.hold')}
            hint={t('orders.form.holdHint')}
            value={values.state === 'new'}
            onChange={isHeld =>
              entry.set('state', isHeld ? 'new' : 'confirmed')
            }
          />
        )}
      </Fold>
    </Screen>
  );
}

export function OrderFormScreen({ route }) {
  const { t } = useTranslation();
  const today = useToday();
  const { date = today, ...source } = route.params ?? {};
  const { data, error } = useQuery(orderStart, source);
  const title = t(source.orderId ? 'orders.form.edit' : 'orders.new');
  const day = data?.deliveryDate ?? date;
  const deliveryDate = day < today && !source.orderId ? today : day;
  return data ? (
    <OrderForm title={title} start={{ ...data, deliveryDate }} />
  ) : (
    <Screen title={title} loading error={error} />
  );
}

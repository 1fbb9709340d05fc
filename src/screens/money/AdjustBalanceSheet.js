import { balanceAdjustmentFields } from '@dalguji/core/books/balanceAdjustments.js';
import { balanceOf } from '@dalguji/core/books/ledger/settle.js';
import * as field from '@dalguji/core/fields.js';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  AppText,
  ChoiceField,
  FormSheet,
  ReasonField,
  showToast,
} from '../../components/index.js';
import { newId } from '../../db/newId.js';
import { unsettledEntries } from '../../db/queries/payments.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { useZodForm } from '../../hooks/useZodForm.js';

const SIGNS = { lower: -1, raise: 1 };
const USUAL_REASONS = ['remainder', 'opening', 'offset', 'badDebt'];

const rules = balanceAdjustmentFields
  .pick({ reason: true })
  .extend({ way: field.oneOf(...Object.keys(SIGNS)), amount: field.amount });

const changeOf = ({ way, amount }) => SIGNS[way] * amount;

/** `account` is {clientId, direction}. */
export function AdjustBalanceSheet({ account, onClose }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const today = useToday();
  const before = balanceOf(useQuery(unsettledEntries, account).data ?? []);
  const form = useZodForm(rules, { way: 'lower', amount: null, reason: '' });
  const { control } = form;
  const values = form.watch();

  const ways = Object.keys(SIGNS).map(value => ({
    value,
    label: t(`money.adjust.ways.${value}`),
  }));
  const reasons = USUAL_REASONS.map(name => t(`money.adjust.reasons.${name}`));
  const after = before + changeOf(values);

  async function save(fields) {
    await perform('adjustBalance', {
      ...account,
      id: newId(),
      date: today,
      amount: changeOf(fields),
      reason: fields.reason,
    });
    onClose();
    showToast(t('money.adjust.saved'));
  }

  return (
    <FormSheet
      title={t('money.adjust.title')}
      isDirty={form.formState.isDirty}
      onSave={form.handleSubmit(save)}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="way"
        hideLabel
        label={t('money.adjust.way')}
        options={ways}
      />
      <AmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={
          values.amount === null
            ? t('money.statement.balance', { amount: before })
            : t('money.adjust.result', { before, after })
        }
      />
      <ReasonField
        control={control}
        label={t('money.adjust.reason')}
        usual={reasons}
      />
      <AppText variant="secondary">{t('money.adjust.effect')}</AppText>
    </FormSheet>
  );
}

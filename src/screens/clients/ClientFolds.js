import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AmountField,
  Fold,
  NumberField,
  Row,
  SelectField,
  TextField,
  TimeField,
} from '../../components/index.js';
import { possibleDrivers } from '../../db/queries/deliveries.js';
import { useQuery } from '../../hooks/useQuery.js';

/** A folded group of a client's fields, which opens when one of `names` is wrong. */
function Section({ control, section, names, children }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const field = name => ({ control, name, label: t(`clients.fields.${name}`) });
  return (
    <Fold
      title={t(`clients.sections.${section}`)}
      forceOpen={names.some(name => errors[name])}
    >
      {children(field)}
    </Fold>
  );
}

export function DeliveryFold({ control }) {
  const { t } = useTranslation();
  const { data: drivers = [] } = useQuery(possibleDrivers, { date: null });
  const options = [
    { value: null, label: t('common.none') },
    ...drivers.map(({ id, displayName }) => ({
      value: id,
      label: displayName,
    })),
  ];
  return (
    <Section
      control={control}
      section="delivery"
      names={['contact', 'note', 'receiveFrom', 'receiveUntil']}
    >
      {field => (
        <>
          <TextField {...field('contact')} />
          <TextField
            {...field('note')}
            hint={t('clients.hints.note')}
            multiline
          />
          <Row gap="md" align="flex-start">
            <TimeField
              {...field('receiveFrom')}
              suggested="09:00"
              icon={null}
              clearable
              grow
            />
            <TimeField
              {...field('receiveUntil')}
              suggested="18:00"
              icon={null}
              clearable
              grow
            />
          </Row>
          <SelectField {...field('usualDriverId')} options={options} />
        </>
      )}
    </Section>
  );
}

export function BusinessFold({ control }) {
  const { t } = useTranslation();
  return (
    <Section
      control={control}
      section="tax"
      names={[
        'regNo',
        'representative',
        'businessType',
        'businessItem',
        'email',
        'code',
      ]}
    >
      {field => (
        <>
          <TextField
            {...field('regNo')}
            hint={t('clients.hints.regNo')}
            inputMode="numeric"
            placeholder="000-00-00000"
          />
          <TextField {...field('representative')} />
          <Row gap="md" align="flex-start">
            <TextField {...field('businessType')} grow />
            <TextField {...field('businessItem')} grow />
          </Row>
          <TextField
            {...field('email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            {...field('code')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </Section>
  );
}

export function CreditFold({ control }) {
  const { t } = useTranslation();
  return (
    <Section
      control={control}
      section="credit"
      names={['creditLimit', 'termsDays']}
    >
      {field => (
        <>
          <AmountField
            {...field('creditLimit')}
            hint={t('clients.hints.creditLimit')}
          />
          <NumberField
            {...field('termsDays')}
            hint={t('clients.hints.termsDays')}
            unit={t('clients.daysUnit')}
          />
        </>
      )}
    </Section>
  );
}

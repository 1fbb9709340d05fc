import { PERIODS } from '@dalguji/core/books/periods.js';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday.js';
import { formatShortDay, joinParts } from '../../i18n/format.js';
import { DateButton, Row, Select } from '../index.js';

const rangeText = ({ from, to }) =>
  from === to
    ? formatShortDay(from)
    : `${formatShortDay(from)} – ${formatShortDay(to)}`;

// Two dates with their years fit side by side only as digits.
const NarrowDate = props => (
  <DateButton grow icon={null} text={props.value} {...props} />
);

/** A named period such as last month, or any two days. The value is {name, from, to}. */
export function PeriodPicker({ value, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const { name, from, to } = value;
  const isCustom = name === 'custom';
  const options = [...Object.keys(PERIODS), 'custom'].map(option => ({
    value: option,
    label: t(`reports.periods.${option}`),
  }));

  // One end pushes the other along, so that a period never runs backwards.
  const setFrom = day => onChange({ name, from: day, to: day > to ? day : to });
  const setTo = day =>
    onChange({ name, from: day < from ? day : from, to: day });

  return (
    <>
      <Select
        hideLabel
        icon={CalendarRange}
        label={t('reports.period')}
        text={joinParts(
          t(`reports.periods.${name}`),
          !isCustom && rangeText(value),
        )}
        options={options}
        value={name}
        onChange={next =>
          onChange({ ...value, ...PERIODS[next]?.(today), name: next })
        }
      />
      {isCustom && (
        <Row align="flex-start">
          <NarrowDate
            label={t('reports.from')}
            value={from}
            onChange={setFrom}
          />
          <NarrowDate label={t('reports.to')} value={to} onChange={setTo} />
        </Row>
      )}
    </>
  );
}

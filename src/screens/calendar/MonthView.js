import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ClientSelect,
  FilterChips,
  PagedList,
  SectionTitle,
  StatStrip,
} from '../../components/index.js';
import {
  dayEvents,
  dayFigures,
  EVENT_TYPES,
} from '../../db/queries/calendar.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDay, formatWon } from '../../i18n/format.js';
import { EventCard } from './EventCard.js';
import { MonthCard } from './MonthCard.js';
import { RhythmCard } from './RhythmCard.js';

/** A busy day's totals, and chips that narrow its list to one type. */
function DayOverview({ day, type, onChangeType }) {
  const { t } = useTranslation();
  const { data: figures } = useQuery(dayFigures, { day });
  const options = EVENT_TYPES.map(value => ({
    value,
    label: t(`calendar.types.${value}`),
  }));
  const stats = options.map(({ value, label }) => {
    const { count, amount } = figures?.[value] ?? { count: 0, amount: 0 };
    return { label, value: value === 'delivery' ? count : formatWon(amount) };
  });
  return (
    <>
      <StatStrip stats={stats} />
      <FilterChips
        options={[{ value: 'all', label: t('common.all') }, ...options]}
        value={type}
        onChange={onChangeType}
      />
    </>
  );
}

export function MonthView({ clientId, onChangeClient }) {
  const { t } = useTranslation();
  const [day, setDay] = useState(useToday());
  const [type, setType] = useState('all');
  const types = clientId || type === 'all' ? EVENT_TYPES : [type];
  const query = usePagedQuery(dayEvents, { day, clientId, types });
  return (
    <PagedList
      query={query}
      header={
        <>
          <ClientSelect
            hideLabel
            clearable
            type="customer"
            placeholder={t('calendar.allClients')}
            value={clientId}
            onChange={onChangeClient}
          />
          {clientId && <RhythmCard clientId={clientId} />}
          <MonthCard clientId={clientId} value={day} onChange={setDay} />
          <SectionTitle title={formatDay(day)} />
          {!clientId && (
            <DayOverview day={day} type={type} onChangeType={setType} />
          )}
        </>
      }
      empty={{
        icon: CalendarDays,
        title: t('calendar.empty.title'),
        message: t('calendar.empty.message'),
      }}
      renderRow={event => <EventCard event={event} />}
    />
  );
}

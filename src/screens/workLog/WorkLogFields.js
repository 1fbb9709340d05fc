import { minutesWorked } from '@dalguji/core/team/hours.js';
import Truck from 'lucide-react-native/icons/truck';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DateButton,
  KeyValue,
  Row,
  SelectField,
  TextField,
  TimeField,
} from '../../components/index.js';
import { listsDrivenOn } from '../../db/queries/workLogs.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useUser } from '../../hooks/useUser.js';
import { formatMinutes, formatRound } from './words.js';

export function WorkLogFields({ form: { control, setValue } }) {
  const { t } = useTranslation();
  const { date, startTime, endTime } = useWatch({ control });
  const { data: lists = [] } = useQuery(listsDrivenOn, {
    userId: useUser().id,
    date,
  });

  // A list belongs to its day, so the link does not follow the entry to another.
  function changeDate(day) {
    if (day !== date) {
      setValue('date', day, { shouldDirty: true });
      setValue('deliveryListId', null);
    }
  }

  return (
    <>
      <Card gap="md">
        <DateButton
          label={t('common.date')}
          value={date}
          onChange={changeDate}
        />
        <Row align="flex-start">
          <TimeField
            grow
            control={control}
            name="startTime"
            label={t('workLog.start')}
          />
          <TimeField
            grow
            clearable
            control={control}
            name="endTime"
            label={t('workLog.end')}
            hint={endTime && endTime < startTime && t('workLog.overnight')}
          />
        </Row>
        <KeyValue
          label={t('workLog.worked')}
          value={
            endTime && formatMinutes(minutesWorked({ startTime, endTime }))
          }
        />
      </Card>
      <Card gap="md">
        {lists.length > 0 && (
          <SelectField
            control={control}
            name="deliveryListId"
            label={t('workLog.list')}
            icon={Truck}
            options={[
              { value: null, label: t('common.none') },
              ...lists.map(list => ({
                value: list.id,
                label: formatRound(list),
              })),
            ]}
          />
        )}
        <TextField
          multiline
          control={control}
          name="text"
          label={t('workLog.text')}
          placeholder={t('workLog.textHint')}
        />
      </Card>
    </>
  );
}

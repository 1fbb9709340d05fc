import { clockOf, dayOf, timeAt } from '@dalguji/core/days.js';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet, Stack } from '../components/index.js';
import { colors } from '../theme/tokens.js';

// The native pickers work in instants, shown here in the business's time zone.
const timeZoneName = 'Asia/Seoul';

function toInstant(mode, value) {
  const now = new Date();
  if (!value) {
    return now;
  }
  return new Date(
    mode === 'time' ? timeAt(dayOf(now), value) : timeAt(value, '12:00'),
  );
}

const toValue = (mode, instant) =>
  mode === 'time' ? clockOf(instant) : dayOf(instant);

/** Opened once: the library's component resets its dialog on every render. */
function AndroidDialog({ mode, value, onPick, onCancel }) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName,
      is24Hour: true,
      value: toInstant(mode, value),
      onValueChange: (_event, instant) => onPick(toValue(mode, instant)),
      onDismiss: () => onCancel(),
      onError: () => onCancel(),
    }),
  );
  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

/** iOS has only the control, so the app's own sheet makes it a dialog. */
function IosSheet({ mode, value, onPick, onCancel }) {
  const { t, i18n } = useTranslation();
  const [instant, setInstant] = useState(() => toInstant(mode, value));
  const pick = () => onPick(toValue(mode, instant));

  return (
    <Sheet
      visible
      title={mode === 'time' ? t('common.time') : t('common.date')}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={pick} />}
    >
      <Stack align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'time' ? 'spinner' : 'inline'}
          value={instant}
          onValueChange={(_event, next) => setInstant(next)}
          timeZoneName={timeZoneName}
          locale={i18n.language}
          accentColor={colors.brand}
        />
      </Stack>
    </Sheet>
  );
}

/** Open while mounted. Its value is 'YYYY-MM-DD' or, in mode 'time', 'HH:mm'. */
export const DatePicker = Platform.OS === 'ios' ? IosSheet : AndroidDialog;

import { clockOf } from '@dalguji/core/days.js';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useDevice } from '../../hooks/useDevice.js';
import { usePress } from '../../hooks/usePress.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useToday } from '../../hooks/useToday.js';
import { formatDate, formatDay } from '../../i18n/format.js';
import { PickerButton } from './PickerButton.js';

const yearOf = day => day.slice(0, 4);

/** The phone's own date or time picker, which closes once it has an answer. */
export function DateDialog({ visible, mode = 'date', value, onPick, onClose }) {
  const { DatePicker } = useDevice().views;
  const { press: pick } = usePress(picked => {
    onClose();
    return onPick(picked);
  });
  return visible ? (
    <DatePicker mode={mode} value={value} onPick={pick} onCancel={onClose} />
  ) : null;
}

export function DateButton({ value, onChange, clearable, ...button }) {
  const today = useToday();
  const dialog = useSheet();
  const format =
    value && yearOf(value) === yearOf(today) ? formatDay : formatDate;
  return (
    <>
      <PickerButton
        icon={Calendar}
        text={value && format(value)}
        onPress={dialog.open}
        onClear={clearable && (() => onChange(null))}
        {...button}
      />
      <DateDialog {...dialog.props} value={value ?? today} onPick={onChange} />
    </>
  );
}

/** `suggested` is where the picker starts while there is no value. */
export function TimeButton({
  value,
  onChange,
  clearable,
  suggested,
  ...button
}) {
  const dialog = useSheet();
  return (
    <>
      <PickerButton
        icon={Clock}
        text={value}
        onPress={() => dialog.open(value ?? suggested ?? clockOf(Date.now()))}
        onClear={clearable && (() => onChange(null))}
        {...button}
      />
      <DateDialog
        {...dialog.props}
        mode="time"
        value={dialog.subject}
        onPick={onChange}
      />
    </>
  );
}

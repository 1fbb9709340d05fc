import { useSheet } from '../../hooks/useSheet.js';
import { OptionSheet } from '../sheets/OptionSheet.js';
import { PickerButton } from './PickerButton.js';

export function Select({ options, value, onChange, ...button }) {
  const sheet = useSheet();
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <PickerButton text={chosen?.label} onPress={sheet.open} {...button} />
      <OptionSheet
        {...sheet.props}
        title={button.label}
        options={options}
        value={value}
        onPick={onChange}
      />
    </>
  );
}

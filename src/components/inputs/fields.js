import { asField } from './asField.js';
import { Choice } from './Choice.js';
import { DateButton, TimeButton } from './dateButtons.js';
import { Input } from './Input.js';
import { AmountInput, NumberInput, QtyInput } from './numberInputs.js';
import { Select } from './Select.js';

export const TextField = asField(Input);
export const NumberField = asField(NumberInput);
export const AmountField = asField(AmountInput);
export const QtyField = asField(QtyInput);
export const DateField = asField(DateButton);
export const TimeField = asField(TimeButton);
export const SelectField = asField(Select);
export const ChoiceField = asField(Choice);

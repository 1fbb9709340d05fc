import { useController } from 'react-hook-form';
import { FilterChips } from '../lists/FilterChips.js';
import { TextField } from './fields.js';

/** A form's `reason`: typed, or one of the `usual` ones at a tap. */
export function ReasonField({ control, label, usual }) {
  const { field } = useController({ control, name: 'reason' });
  return (
    <>
      <TextField control={control} name="reason" label={label} />
      <FilterChips
        options={usual.map(reason => ({ value: reason, label: reason }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

import { useController } from 'react-hook-form';
import { problemText } from '../../i18n/problemText.js';

/**
 * Binds an input to a form by `control` and `name`. A rule's message is a
 * problem code, which appears in words beside the field.
 */
export const asField = Control =>
  function Field({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    return (
      <Control
        ref={field.ref}
        value={field.value}
        onChange={field.onChange}
        onBlur={field.onBlur}
        error={
          fieldState.error &&
          problemText(fieldState.error.message, 'common.invalid')
        }
        {...props}
      />
    );
  };

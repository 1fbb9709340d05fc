import { ErrorText } from '../feedback/ErrorText.js';
import { Stack } from '../layout/Stack.js';
import { AppText } from '../text/AppText.js';

/** A control with its label above it, and its error or hint below. `grow` shares a row. */
export function Labelled({ label, hideLabel, hint, error, grow, children }) {
  return (
    <Stack gap="xs" grow={grow}>
      {label && !hideLabel ? (
        <AppText variant="label" tone="neutral">
          {label}
        </AppText>
      ) : null}
      {children}
      <ErrorText message={error} />
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';
import { Input } from './Input.js';
import { QUANTITY, WHOLE_NUMBER } from './typedNumbers.js';
import { useNumberText } from './useNumberText.js';

function FigureInput({ kind, value, onChange, onBlur, ...input }) {
  const { text, selectTextOnFocus, type, finish } = useNumberText(kind, {
    value,
    onChange,
  });

  function leave() {
    finish();
    onBlur?.();
  }

  return (
    <Input
      figures
      selectTextOnFocus={selectTextOnFocus}
      value={text}
      onChange={type}
      onBlur={leave}
      {...input}
    />
  );
}

/** A whole number, or null, that gets its separators as it is typed. */
export function NumberInput(input) {
  return <FigureInput kind={WHOLE_NUMBER} inputMode="numeric" {...input} />;
}

export function AmountInput(input) {
  const { t } = useTranslation();
  return <NumberInput unit={t('common.wonUnit')} {...input} />;
}

/** A quantity in thousandths, or null, typed in units such as 1.5. */
export function QtyInput(input) {
  return <FigureInput kind={QUANTITY} inputMode="decimal" {...input} />;
}

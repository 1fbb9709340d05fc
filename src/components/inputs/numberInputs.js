import { formatNumber } from '@dalguji/core/amounts.js';
import { useTranslation } from 'react-i18next';
import { Input } from './Input.js';
import { readWholeNumber } from './typedNumbers.js';
import { useQtyText } from './useQtyText.js';

/** A whole number, or null, that gets its separators as it is typed. */
export function NumberInput({ value, onChange, ...input }) {
  return (
    <Input
      figures
      inputMode="numeric"
      selectTextOnFocus
      value={formatNumber(value ?? '')}
      onChange={text => onChange(readWholeNumber(text))}
      {...input}
    />
  );
}

export function AmountInput(input) {
  const { t } = useTranslation();
  return <NumberInput unit={t('common.wonUnit')} {...input} />;
}

/** A quantity in thousandths, or null, typed in units such as 1.5. */
export function QtyInput({ value, onChange, onBlur, ...input }) {
  const { text, type, finish } = useQtyText({ value, onChange });
  return (
    <Input
      figures
      inputMode="decimal"
      selectTextOnFocus
      value={text}
      onChange={type}
      onBlur={() => {
        finish();
        onBlur?.();
      }}
      {...input}
    />
  );
}

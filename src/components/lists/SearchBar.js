import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useSheet.js';
import { IconButton } from '../buttons/IconButton.js';
import { Input } from '../inputs/Input.js';
import { ScannerSheet } from '../sheets/ScannerSheet.js';

/** With `onScan` it has a button that reads a barcode. */
export function SearchBar({
  value,
  onChange,
  placeholder,
  onScan,
  ...inputProps
}) {
  const { t } = useTranslation();
  const scanner = useSheet();
  const label = placeholder ?? t('common.search');
  const [shown, show] = useOptimistic(value);

  // The box shows a key press at once; the screen around it follows when there is time.
  const type = text =>
    startTransition(() => {
      show(text);
      onChange(text);
    });

  return (
    <>
      <Input
        role="searchbox"
        label={label}
        hideLabel
        icon={Search}
        value={shown}
        onChange={type}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          <>
            {shown ? (
              <IconButton
                icon={X}
                tone="neutral"
                label={t('common.clear')}
                onPress={() => type('')}
              />
            ) : null}
            {onScan && (
              <IconButton
                icon={ScanBarcode}
                label={t('common.scanner.title')}
                onPress={scanner.open}
              />
            )}
          </>
        }
        {...inputProps}
      />
      <ScannerSheet {...scanner.props} onScan={onScan} />
    </>
  );
}

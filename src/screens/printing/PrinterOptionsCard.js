import { PAPER_COLUMNS } from '@dalguji/core/paper/encodeSlip.js';
import { useTranslation } from 'react-i18next';
import { Card, Choice, Divider, SwitchRow } from '../../components/index.js';
import { usePrinterOptions } from '../../hooks/usePrinterOptions.js';

const COPIES = [1, 2, 3];
const SWITCHES = ['afterDelivery', 'cut', 'asPictures'];

export function PrinterOptionsCard() {
  const { t } = useTranslation();
  const [options, change] = usePrinterOptions();
  const choicesOf = (values, key) =>
    values.map(count => ({ value: count, label: t(key, { count }) }));

  return (
    <Card gap="md">
      <Choice
        label={t('printing.options.columns')}
        hint={t(`printing.options.columnsHints.${options.columns}`)}
        options={choicesOf(PAPER_COLUMNS, 'printing.options.columnCount')}
        value={options.columns}
        onChange={columns => change({ columns })}
      />
      <Choice
        label={t('printing.options.copies')}
        options={choicesOf(COPIES, 'printing.options.copyCount')}
        value={options.copies}
        onChange={copies => change({ copies })}
      />
      <Divider />
      {SWITCHES.map(name => (
        <SwitchRow
          key={name}
          label={t(`printing.options.${name}`)}
          hint={t(`printing.options.${name}Hint`)}
          value={options[name]}
          onChange={value => change({ [name]: value })}
        />
      ))}
    </Card>
  );
}

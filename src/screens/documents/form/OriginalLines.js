import { nameWithSize } from '@dalguji/core/nameWithSize.js';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { LineRow } from '../../../components/lines/LineRow.js';
import { LinesCard } from '../../../components/lines/LinesCard.js';
import { priceDetail } from '../../../components/lines/priceDetail.js';
import { formatQuantity } from '../../../i18n/format.js';
import { problemText } from '../../../i18n/problemText.js';

const excessOf = ({ name, qty, left }) =>
  qty > left.qty &&
  problemText({
    code: 'documents.returnsTooMuch',
    details: { name, left: left.qty },
  });

/** An original's lines, at its prices, with how much of each comes back. */
export function OriginalLines({ entry, renderExtra }) {
  const { t } = useTranslation();
  const { lines } = entry.values;
  const returnEverything = () =>
    entry.set({ lines: lines.map(line => ({ ...line, qty: line.left.qty })) });

  return (
    <LinesCard
      actions={[
        {
          label: t('documents.return.everything'),
          icon: Undo2,
          onPress: returnEverything,
        },
      ]}
    >
      {lines.map((line, index) => (
        <LineRow
          key={line.originalLineNo}
          name={nameWithSize(line)}
          detail={priceDetail(line)}
          tags={[
            {
              label: t('documents.return.upTo', {
                qty: formatQuantity(line.left.qty, line.unit),
              }),
            },
          ]}
          qty={line.qty}
          error={excessOf(line)}
          onChangeQty={qty => entry.changeLine(index, { qty })}
        >
          {renderExtra(line, index)}
        </LineRow>
      ))}
    </LinesCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SignatureIcon from 'lucide-react-native/icons/signature';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { ProductPicker } from '../../components/index.js';
import { LineRow } from '../../components/lines/LineRow.js';
import { LinesCard } from '../../components/lines/LinesCard.js';
import { priceDetail } from '../../components/lines/priceDetail.js';
import { SignatureSheet } from '../../components/paper/SignatureSheet.js';
import { useSheet } from '../../hooks/useSheet.js';
import { formatQuantity } from '../../i18n/format.js';
import { problemText } from '../../i18n/problemText.js';

const TAKEN = { icon: Check, tone: 'done' };

/** The goods being handed over, with what else can be done at the door. */
export function DoorLines({ arrival }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const picker = useSheet();
  const signing = useSheet();
  const {
    stop: { clientId, listId },
    sale,
    entered,
    problems,
  } = arrival;

  const tagsOf = ({ qty, orderedQty, unit }) => [
    qty < orderedQty && {
      label: t('round.door.short', {
        qty: formatQuantity(orderedQty - qty, unit),
      }),
      tone: 'warning',
    },
    qty > orderedQty && {
      label: t('round.door.extra', {
        qty: formatQuantity(qty - orderedQty, unit),
      }),
      tone: 'active',
    },
  ];

  const actions = [
    { label: t('round.door.add'), icon: Plus, onPress: picker.open },
    {
      label: t('round.door.return'),
      icon: Undo2,
      onPress: () =>
        navigate('ReturnForm', { kind: 'saleReturn', clientId, listId }),
    },
    {
      label: t('round.door.signature'),
      icon: SignatureIcon,
      onPress: signing.open,
      ...(entered.signature && TAKEN),
    },
    {
      label: t('round.door.photo'),
      icon: Camera,
      onPress: arrival.takePhoto,
      ...(entered.photoFileId && TAKEN),
    },
  ];

  return (
    <>
      <LinesCard
        actions={actions}
        error={problems.lines && problemText(problems.lines)}
      >
        {sale.lines.map(line => (
          <LineRow
            key={line.productId}
            name={line.name}
            detail={priceDetail(line)}
            tags={tagsOf(line)}
            qty={line.qty}
            onChangeQty={qty => arrival.setQty(line.productId, qty)}
          />
        ))}
      </LinesCard>
      <ProductPicker
        {...picker.props}
        clientId={clientId}
        onPick={arrival.addProduct}
      />
      <SignatureSheet
        {...signing.props}
        onDone={signature => arrival.enter({ signature })}
      />
    </>
  );
}

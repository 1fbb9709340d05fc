import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/index.js';
import { driverOptions } from './stopWords.js';

/** Asks which driver the sheet's stops go to. `onMove` gets null for none. */
export function MoveStopsSheet({ sheet, drivers, canTakeOff = true, onMove }) {
  const { t } = useTranslation();
  const stops = sheet.subject ?? [];
  const name =
    stops.length === 1
      ? stops[0].name
      : t('deliveries.stops', { count: stops.length });
  const options = driverOptions(drivers).map(option => ({
    ...option,
    icon: Truck,
  }));
  const noDriver = {
    value: null,
    label: t('deliveries.takeOff.option'),
    icon: CircleMinus,
    tone: 'error',
  };
  return (
    <OptionSheet
      {...sheet.props}
      title={t('deliveries.handOver.title', { name })}
      options={canTakeOff ? [...options, noDriver] : options}
      onPick={driverId => onMove(stops, driverId)}
    />
  );
}

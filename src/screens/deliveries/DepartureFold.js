import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import {
  Fold,
  PickerButton,
  SwitchRow,
  TimeButton,
} from '../../components/index.js';
import { joinParts } from '../../i18n/format.js';

/** Where and when the van leaves. One that is on the road goes on from its last stop. */
export function DepartureFold({ departure }) {
  const { t } = useTranslation();
  const { fields, clock, resume, choose, pickStart } = departure;
  const place = fields.start?.label ?? t('deliveries.start.position');
  return (
    <Fold
      title={joinParts(
        resume ? t('deliveries.leavesNow') : t('deliveries.leaves', { clock }),
        resume?.name ?? place,
        fields.returnToStart && t('deliveries.roundTrip'),
      )}
    >
      {!resume && (
        <>
          <PickerButton
            label={t('deliveries.start.title')}
            icon={MapPin}
            text={place}
            onPress={() => pickStart()}
          />
          <TimeButton
            label={t('deliveries.departAt')}
            value={clock}
            onChange={value => choose({ clock: value })}
          />
        </>
      )}
      <SwitchRow
        label={t('deliveries.returnToStart')}
        value={fields.returnToStart}
        onChange={returnToStart => choose({ returnToStart })}
      />
    </Fold>
  );
}

import { isPending } from '@dalguji/core/deliveries/stops.js';
import { isLocated } from '@dalguji/core/routing/isLocated.js';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  LinkButton,
  Notice,
  NumberBadge,
  Row,
  StatusChip,
} from '../../components/index.js';
import { useCall } from '../../hooks/useCall.js';
import { formatTime, joinParts } from '../../i18n/format.js';
import { stopChip, stopSummary } from '../deliveries/stopWords.js';
import { NavigateButton } from './NavigateButton.js';

export function NextStopCard({ stop }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const call = useCall();
  const { clientId, listId } = stop;
  const chip = stopChip(stop);
  const note = joinParts(stop.note, stop.orderNote);

  return (
    <>
      <Row>
        <NumberBadge number={stop.number} tone="accent" />
        <Row grow wrap>
          <AppText variant="title" numberOfLines={2}>
            {stop.name}
          </AppText>
          {chip && <StatusChip {...chip} />}
        </Row>
        {isPending(stop) && stop.eta && (
          <AppText variant="strong">
            {t('round.planned', { clock: formatTime(stop.eta) })}
          </AppText>
        )}
      </Row>
      <Row>
        <AppText variant="secondary" grow>
          {joinParts(
            stopSummary(stop),
            stop.balance > 0 && t('round.owes', { amount: stop.balance }),
            stop.located === 'near' && t('round.roughPin'),
          )}
        </AppText>
        {stop.balance > 0 && (
          <LinkButton
            label={t('round.collect')}
            onPress={() =>
              navigate('PaymentForm', {
                direction: 'receivable',
                clientId,
                listId,
              })
            }
          />
        )}
      </Row>
      {note ? <Notice message={note} /> : null}
      <ButtonRow>
        {isLocated(stop) || stop.address ? (
          <NavigateButton stop={stop} />
        ) : (
          <Button
            variant="secondary"
            icon={MapPin}
            label={t('round.setPin')}
            onPress={() => navigate('ClientPin', { clientId })}
          />
        )}
        <Button
          variant="secondary"
          icon={Phone}
          label={t('round.call')}
          disabled={!stop.phone}
          onPress={() => call(stop.phone)}
        />
      </ButtonRow>
      <Button
        large
        label={t('round.arrive')}
        onPress={() => navigate('Arrive', { stopId: stop.stopId })}
      />
    </>
  );
}

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ListRow, Screen, showToast } from '../../components/index.js';
import { PinMap } from '../../components/map/PinMap.js';
import { clientToPin } from '../../db/queries/locations.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { space } from '../../theme/tokens.js';
import { usePin } from './usePin.js';

const TONES = { exact: 'done', pin: 'done', near: 'warning', none: 'warning' };

function ClientCard({ client }) {
  const { t } = useTranslation();
  const located = client.located ?? 'none';
  return (
    <View style={styles.card}>
      <ListRow
        title={client.name}
        subtitle={client.address ?? t('map.pin.noAddress')}
        chip={{ label: t(`map.pin.located.${located}`), tone: TONES[located] }}
      />
    </View>
  );
}

export function ClientPinScreen({ route }) {
  const { t } = useTranslation();
  const { clientId } = route.params;
  const { data: client, error } = useQuery(clientToPin, { clientId });
  const perform = usePerform();
  const pin = usePin(client);
  const leave = useLeaveGuard(pin.hasMoved);

  async function save() {
    await perform('pinClient', { id: clientId, ...pin.spot });
    showToast(t('map.pin.saved'));
    leave();
  }

  return (
    <Screen
      title={t('map.pin.title')}
      compact
      scroll={false}
      padded={false}
      loading={!client}
      error={error}
      footerNote={
        pin.neighbourhood
          ? t('map.pin.onlyNeighbourhood', { name: pin.neighbourhood.name })
          : t('map.pin.hint')
      }
      footer={
        <>
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('map.pin.useMyPosition')}
            onPress={pin.moveToMe}
          />
          <Button
            label={t('map.pin.save')}
            disabled={!pin.spot}
            onPress={save}
          />
        </>
      }
    >
      <PinMap view={pin.view} onMove={pin.moveByHand} />
      {client && <ClientCard client={client} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: space.md,
    left: space.lg,
    right: space.lg,
  },
});

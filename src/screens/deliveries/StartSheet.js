import { isLocated } from '@dalguji/core/routing/isLocated.js';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { geocode } from '../../api/roads.js';
import {
  Button,
  IconBadge,
  Input,
  ListRow,
  Notice,
  Sheet,
  showProblem,
} from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useBusiness } from '../../hooks/useBusiness.js';
import { problemText } from '../../i18n/problemText.js';

function AddressStart({ onPick }) {
  const { t } = useTranslation();
  const api = useApi();
  const [address, setAddress] = useState('');
  const [error, setError] = useState(null);

  async function find() {
    try {
      const place = await geocode(api, address);
      if (place) {
        onPick({ lat: place.lat, lng: place.lng, label: address });
      } else {
        setError(t('deliveries.start.notFound'));
      }
    } catch (problem) {
      setError(problemText(problem));
    }
  }

  return (
    <>
      <Input
        label={t('deliveries.start.address')}
        value={address}
        onChange={setAddress}
        error={error}
        maxLength={200}
      />
      <Button
        label={t('deliveries.start.useAddress')}
        disabled={!address.trim()}
        onPress={find}
      />
    </>
  );
}

/** Answers the question that useDeparture's `pickStart` asks. */
export function StartSheet({ departure: { startSheet, findPhone } }) {
  const { t } = useTranslation();
  const { name, address, lat, lng } = useBusiness();
  const { problem, resolve } = startSheet.subject ?? {};

  async function pickPhone() {
    const position = await findPhone();
    if (position) {
      resolve(position);
    } else {
      showProblem('deliveries.noPosition');
    }
  }

  return (
    <Sheet
      visible={startSheet.visible}
      title={t('deliveries.start.title')}
      onClose={() => resolve(null)}
    >
      {problem ? (
        <Notice message={problemText(problem)} />
      ) : (
        <ListRow
          leading={<IconBadge icon={LocateFixed} />}
          title={t('deliveries.start.position')}
          onPress={pickPhone}
        />
      )}
      {isLocated({ lat, lng }) && (
        <ListRow
          leading={<IconBadge icon={Store} />}
          title={name}
          subtitle={address}
          onPress={() => resolve({ lat, lng, label: name })}
        />
      )}
      <AddressStart onPick={resolve} />
    </Sheet>
  );
}

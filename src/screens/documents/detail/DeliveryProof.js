import { Problem } from '@dalguji/core/Problem.js';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '../../../components/index.js';
import { Signature } from '../../../components/paper/Signature.js';
import { useApi } from '../../../hooks/useApi.js';
import { useShareFile } from '../../../hooks/useShareFile.js';
import { numberOf } from '../wording.js';

// A sale can reach the server well before its photo does.
const downloadPhoto = (api, fileId) =>
  api.get(`/files/${fileId}`, { responseType: 'arraybuffer' }).catch(error => {
    throw error.status === 404 ? new Problem('documents.photoNotSent') : error;
  });

/** The signature and photo taken at the door. The photo is kept on the server. */
export function DeliveryProof({ document }) {
  const { t } = useTranslation();
  const api = useApi();
  const shareFile = useShareFile();
  const { signature, photoFileId } = document;
  if (!signature && !photoFileId) {
    return null;
  }

  async function openPhoto() {
    const { data, headers } = await downloadPhoto(api, photoFileId);
    const type = headers['content-type'];
    const name = `${numberOf(document)}.${type.replace('image/', '')}`;
    await shareFile({ name, type, bytes: new Uint8Array(data) });
  }

  return (
    <Card title={t('documents.detail.proof')}>
      {signature ? <Signature path={signature} height={80} /> : null}
      {photoFileId ? (
        <Button
          variant="tonal"
          icon={Camera}
          label={t('documents.detail.photo')}
          onPress={openPhoto}
        />
      ) : null}
    </Card>
  );
}

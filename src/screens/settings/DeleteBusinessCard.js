import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { deleteBusiness } from '../../api/team.js';
import {
  AppText,
  Button,
  Card,
  Notice,
  Sheet,
} from '../../components/index.js';
import { useApi } from '../../hooks/useApi.js';
import { useSheet } from '../../hooks/useSheet.js';
import { TypedConfirmation } from './TypedConfirmation.js';

export function DeleteBusinessCard({ onDeleted }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const api = useApi();
  const sheet = useSheet();

  async function erase(confirmation) {
    await deleteBusiness(api, confirmation);
    onDeleted();
  }

  return (
    <Card title={t('settings.deletion.businessTitle')} gap="md">
      <AppText>{t('settings.deletion.businessGoes')}</AppText>
      <AppText variant="secondary">
        {t('settings.deletion.keepRecords')}
      </AppText>
      <Button
        variant="secondary"
        icon={DatabaseBackup}
        label={t('backup.title')}
        onPress={() => navigate('Backup')}
      />
      <Button
        variant="danger"
        label={t('settings.deletion.business')}
        onPress={() => sheet.open()}
      />
      <Sheet title={t('settings.deletion.businessQuestion')} {...sheet.props}>
        <Notice
          tone="error"
          icon={TriangleAlert}
          title={t('settings.deletion.noUndo')}
          message={t('settings.deletion.businessGoes')}
        />
        <TypedConfirmation
          label={t('settings.deletion.forGood')}
          onConfirm={erase}
        />
      </Sheet>
    </Card>
  );
}

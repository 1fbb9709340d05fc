import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button.js';
import { MenuCard } from '../lists/MenuCard.js';
import { Sheet } from '../sheets/Sheet.js';

/** What a list can bring in from Excel, by kind of import, and its way out. */
export function ExcelSheet({ area, kinds, onExport, ...sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function startImport(kind) {
    sheet.onClose();
    navigation.navigate('Import', { kind });
  }

  async function exportAndClose() {
    await onExport();
    sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      title={t('common.excel')}
      footer={
        <Button
          variant="secondary"
          icon={Share2}
          label={t('common.exportList')}
          onPress={exportAndClose}
        />
      }
    >
      {kinds.map(kind => (
        <MenuCard
          key={kind}
          icon={FileDown}
          title={t(`${area}.imports.${kind}`)}
          subtitle={t('common.import')}
          onPress={() => startImport(kind)}
        />
      ))}
    </Sheet>
  );
}

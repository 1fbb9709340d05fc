import { MAX_FILE_MB, MAX_ROWS } from '@dalguji/core/sheets/limits.js';
import {
  writeWorkbook,
  XLSX_TYPE,
} from '@dalguji/core/sheets/writeWorkbook.js';
import { useNavigation } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import Share2 from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  MenuCard,
  OptionSheet,
  Screen,
  Stack,
} from '../../components/index.js';
import { useShareFile } from '../../hooks/useShareFile.js';
import { useSheet } from '../../hooks/useSheet.js';
import { useToday } from '../../hooks/useToday.js';
import { RecentImports } from './RecentImports.js';
import { SheetPicture } from './SheetPicture.js';
import { templateSheets } from './template.js';

const ICONS = {
  orders: ClipboardList,
  products: Package,
  clients: Store,
  prices: Tag,
  stock: Boxes,
  balances: HandCoins,
};

export function ImportStart({ title, session: { kindName, pick } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const shareFile = useShareFile();
  const others = useSheet();
  const nameOf = kind => t(`imports.kinds.${kind}.name`);

  async function shareTemplate() {
    const name = t('imports.template.fileName', { name: nameOf(kindName) });
    const bytes = await writeWorkbook(templateSheets(kindName, today));
    await shareFile({ name: `${name}.xlsx`, bytes, type: XLSX_TYPE });
  }

  return (
    <Screen
      title={title}
      footerNote={t('imports.start.limits', {
        rows: MAX_ROWS,
        size: MAX_FILE_MB,
      })}
      footer={
        <Button
          icon={FolderOpen}
          label={t('imports.start.choose')}
          onPress={pick}
        />
      }
    >
      <Card>
        <Stack align="center" gap="sm">
          <SheetPicture />
          <AppText variant="heading" align="center">
            {t(`imports.kinds.${kindName}.headline`)}
          </AppText>
          <AppText tone="neutral" align="center">
            {t(`imports.kinds.${kindName}.about`)}
          </AppText>
        </Stack>
      </Card>
      <MenuCard
        icon={Share2}
        title={t('imports.start.template')}
        subtitle={t('imports.start.templateHint')}
        onPress={shareTemplate}
      />
      <MenuCard
        icon={FileSpreadsheet}
        title={t('imports.start.others')}
        subtitle={Object.keys(ICONS)
          .filter(kind => kind !== kindName)
          .map(nameOf)
          .join(', ')}
        onPress={others.open}
      />
      {kindName === 'orders' && <RecentImports />}
      <OptionSheet
        {...others.props}
        title={t('imports.start.others')}
        options={Object.entries(ICONS).map(([value, icon]) => ({
          value,
          icon,
          label: nameOf(value),
        }))}
        value={kindName}
        onPick={kind => navigation.setParams({ kind })}
      />
    </Screen>
  );
}

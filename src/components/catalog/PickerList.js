import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/useUser.js';
import { space } from '../../theme/tokens.js';
import { Button } from '../buttons/Button.js';
import { PagedList } from '../lists/PagedList.js';
import { SearchBar } from '../lists/SearchBar.js';

/** The inside of both pickers. `area` is 'products' or 'clients', for their words. */
export function PickerList({
  area,
  icon,
  search,
  query,
  renderRow,
  onScan,
  onAdd,
}) {
  const { t } = useTranslation();
  const mayAdd = useUser().role !== 'driver';
  return (
    <>
      <SearchBar
        {...search.bar}
        placeholder={t(`${area}.search`)}
        onScan={onScan}
      />
      <PagedList
        flat
        query={query}
        topKey={search.text}
        filtered={search.active}
        empty={{ icon, title: t(`${area}.empty.title`) }}
        renderRow={row => <View style={styles.row}>{renderRow(row)}</View>}
      />
      {mayAdd && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t(`${area}.addNew`)}
          onPress={onAdd}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
});

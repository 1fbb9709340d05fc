import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import FileText from 'lucide-react-native/icons/file-text';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { MenuCard, PagedList } from '../../components/index.js';
import { usePaper } from '../../hooks/usePaper.js';
import { useUser } from '../../hooks/useUser.js';

/** What can be printed or shared of a whole list. */
export function ListPapers({ listId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDriver = useUser().role === 'driver';
  const statements = usePaper({ kind: 'listStatements', id: listId });
  const papers = [
    {
      id: 'loading',
      icon: PackageOpen,
      onPress: () => navigation.navigate('LoadingSheet', { listId }),
    },
    {
      id: 'summary',
      icon: Banknote,
      onPress: () => navigation.navigate('CloseRound', { listId }),
    },
    !isDriver && {
      id: 'statements',
      icon: FileText,
      onPress: statements.sharePdf,
    },
  ];
  return (
    <PagedList
      query={{ rows: papers.filter(Boolean) }}
      renderRow={({ id, ...card }) => (
        <MenuCard
          title={t(`deliveries.papers.${id}.title`)}
          subtitle={t(`deliveries.papers.${id}.hint`)}
          {...card}
        />
      )}
    />
  );
}

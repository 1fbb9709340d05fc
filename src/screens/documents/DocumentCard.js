import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/index.js';
import { formatShortDay, formatWon } from '../../i18n/format.js';
import { chipOf, itemsText, numberOf } from './wording.js';

/** A document in a list. A tap opens it, or its form if it is a draft. */
export function DocumentCard({ document, flat, onPress }) {
  const navigation = useNavigation();
  const { id, kind, status } = document;
  const open = () =>
    status === 'draft'
      ? navigation.push('DocumentForm', { kind, draftId: id })
      : navigation.push('Document', { docId: id });

  return (
    <ListRow
      flat={flat}
      title={document.clientName}
      chip={chipOf(document)}
      subtitle={itemsText(document)}
      value={formatWon(document.total)}
      valueTone={status === 'posted' ? undefined : 'neutral'}
      valueNote={numberOf(document) ?? formatShortDay(document.date)}
      onPress={onPress ?? open}
    />
  );
}

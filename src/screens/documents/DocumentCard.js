import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { formatShortDay, formatWon, joinParts } from '../../i18n/format.js';
import { chipOf, itemsText, numberOf } from './wording.js';

/**
 * A document in a list. A tap opens it, or its form if it is a draft. Among one
 * client's documents, `hideClient` puts its kind and day in the name's place.
 */
export function DocumentCard({ document, flat, hideClient, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, status } = document;
  const day = formatShortDay(document.date);
  const open = () =>
    status === 'draft'
      ? navigation.push('DocumentForm', { kind, draftId: id })
      : navigation.push('Document', { docId: id });

  return (
    <ListRow
      flat={flat}
      title={
        hideClient
          ? joinParts(t(`documents.kinds.${kind}`), day)
          : document.clientName
      }
      chip={chipOf(document)}
      subtitle={itemsText(document)}
      value={formatWon(document.total)}
      valueTone={status === 'posted' ? undefined : 'neutral'}
      valueNote={numberOf(document) ?? day}
      onPress={onPress ?? open}
    />
  );
}

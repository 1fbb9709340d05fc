import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { LinkButton, ListRow, Notice, Row } from '../../components/index.js';
import { formatAgo, joinParts } from '../../i18n/format.js';
import { problemText } from '../../i18n/problemText.js';
import { actionWords } from './actionWords.js';
import { FlagButtons } from './FlagButtons.js';
import { RefusalButtons } from './RefusalButtons.js';

// By kind, then state.
const CHIPS = {
  refused: {
    open: { name: 'refused', tone: 'error' },
    applied: { name: 'applied', tone: 'done' },
    dismissed: { name: 'dismissed', tone: 'neutral' },
  },
  flagged: {
    open: { name: 'flagged', tone: 'warning' },
    dismissed: { name: 'seen', tone: 'done' },
  },
};

export function AttentionCard({ entry, onShowLines }) {
  const { t } = useTranslation();
  const { title, subject, amount } = actionWords(entry);
  const { name, tone } = CHIPS[entry.kind][entry.state];
  const isOpen = entry.state === 'open';
  return (
    <ListRow
      title={title}
      chip={{ label: t(`sync.attention.chips.${name}`), tone }}
      subtitle={joinParts(subject, entry.userName, formatAgo(entry.at))}
      value={amount}
    >
      <Notice
        icon={CircleAlert}
        tone={isOpen ? tone : 'neutral'}
        message={problemText(entry)}
      />
      {entry.about.lines.length > 0 && (
        <Row>
          <LinkButton
            icon={ReceiptText}
            label={t('sync.attention.details')}
            onPress={() => onShowLines(entry)}
          />
        </Row>
      )}
      {entry.kind === 'flagged' && <FlagButtons entry={entry} />}
      {entry.kind === 'refused' && isOpen && <RefusalButtons entry={entry} />}
    </ListRow>
  );
}

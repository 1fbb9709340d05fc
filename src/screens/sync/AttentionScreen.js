import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PagedList, Screen, Tabs } from '../../components/index.js';
import { attentionEntries, openFlagIds } from '../../db/queries/sync.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { usePerform } from '../../hooks/usePerform.js';
import { useQuery } from '../../hooks/useQuery.js';
import { useSheet } from '../../hooks/useSheet.js';
import { AttentionCard } from './AttentionCard.js';
import { EnteredSheet } from './EnteredSheet.js';

function Entries({ open, onShowLines }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={usePagedQuery(attentionEntries, { open })}
      renderRow={entry => (
        <AttentionCard entry={entry} onShowLines={onShowLines} />
      )}
      empty={{
        icon: BellRing,
        title: open ? t('sync.attention.none') : t('sync.attention.noneClosed'),
        message: t('sync.attention.emptyHint'),
      }}
    />
  );
}

export function AttentionScreen() {
  const { t } = useTranslation();
  const perform = usePerform();
  const entered = useSheet();
  const [tab, setTab] = useState('open');
  const { data: ids = [] } = useQuery(openFlagIds);

  const allSeen = (
    <Button
      variant="secondary"
      label={t('sync.attention.allSeen', { total: ids.length })}
      onPress={() => perform('dismissAttention', { ids })}
    />
  );

  return (
    <Screen
      title={t('sync.attention.title')}
      scroll={false}
      footer={tab === 'open' && ids.length > 1 ? allSeen : null}
    >
      <Tabs
        tabs={[
          { value: 'open', label: t('sync.attention.open') },
          { value: 'closed', label: t('sync.attention.closed') },
        ]}
        value={tab}
        onChange={setTab}
        renderPage={page => (
          <Entries open={page === 'open'} onShowLines={entered.open} />
        )}
      />
      <EnteredSheet entry={entered.subject} {...entered.props} />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { raiseTapShields } from '../../components/layout/TapShield.js';
import { ImportDone } from './ImportDone.js';
import { ImportPreview } from './ImportPreview.js';
import { ImportProgress } from './ImportProgress.js';
import { ImportStart } from './ImportStart.js';
import { useImportFiles } from './useImportFiles.js';

/** One kind's import, from choosing files to the green tick. */
function Import({ kindName }) {
  const { t } = useTranslation();
  const session = useImportFiles(kindName);
  const [outcome, setOutcome] = useState(null);
  const title = t(`imports.kinds.${kindName}.title`);

  function finish(saved) {
    raiseTapShields();
    setOutcome(saved);
    session.clear();
  }

  if (outcome) {
    return (
      <ImportDone
        title={title}
        kindName={kindName}
        outcome={outcome}
        onAnother={() => setOutcome(null)}
      />
    );
  }
  if (session.progress) {
    return <ImportProgress title={title} progress={session.progress} />;
  }
  return session.preview ? (
    <ImportPreview title={title} session={session} onSaved={finish} />
  ) : (
    <ImportStart title={title} session={session} />
  );
}

export function ImportScreen({ route }) {
  const { kind } = route.params;
  return <Import key={kind} kindName={kind} />;
}

import { PrinterPanel } from '../../printer/PrinterPanel.js';
import { Faults } from './Faults.js';
import { Files } from './Files.js';
import { Inbox } from './Inbox.js';
import { Logins } from './Logins.js';
import { Section } from './parts.js';
import { PhoneSettings } from './PhoneSettings.js';
import { Position } from './Position.js';

export function Panel({ remote }) {
  return (
    <>
      <div className="column">
        <Logins remote={remote} />
        <Inbox />
        <Faults remote={remote} />
        <Files remote={remote} />
        <Position remote={remote} />
        <PhoneSettings remote={remote} />
      </div>
      <div className="column">
        <Section title="Receipt printer">
          <PrinterPanel printer={remote.printer} />
        </Section>
      </div>
    </>
  );
}

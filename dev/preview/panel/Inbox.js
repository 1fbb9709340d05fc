import { Section } from './parts.js';
import { useDevData } from './useDevData.js';

const SHOWN = 3;

export function Inbox() {
  const [mails] = useDevData('/mails', 1000);

  return (
    <Section title="Mail inbox">
      {mails?.slice(0, SHOWN).map(mail => (
        <div key={mail.id} title={mail.text}>
          {mail.subject}
          <div className="note">
            to {mail.to} at {new Date(mail.at).toLocaleTimeString()}
          </div>
        </div>
      ))}
      {mails?.length === 0 && (
        <span className="note">Sign-in codes for any address arrive here.</span>
      )}
    </Section>
  );
}

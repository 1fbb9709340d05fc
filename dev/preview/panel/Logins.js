import { TEAM } from '../../demo/team.js';
import { Section } from './parts.js';

export function Logins({ remote }) {
  async function signIn(login) {
    await remote.flush();
    location.search = new URLSearchParams({ phone: remote.name, login });
  }

  return (
    <Section title="Test logins">
      {Object.entries(TEAM).map(([login, { displayName, role, email }]) => (
        <button key={login} className="row" onClick={() => signIn(login)}>
          {displayName} · {role}
          <span className="note">{email}</span>
        </button>
      ))}
      <a href={`/?phone=${Number(remote.name) + 1}`} target="_blank">
        Open another phone
      </a>
    </Section>
  );
}

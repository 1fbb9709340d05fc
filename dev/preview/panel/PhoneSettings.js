import { useState } from 'react';
import { Choice, Section, Toggle, useSwitch } from './parts.js';

const LANGUAGES = { ko: '한국어', en: 'English' };
const WIDTHS = { 320: '320 pt', 390: '390 pt', 430: '430 pt' };
const PERMISSIONS = ['location', 'camera', 'bluetooth'];
const ANSWERS = {
  granted: 'Granted',
  ask: 'Granted when asked',
  denied: 'Refused',
  blocked: 'Refused for good',
};

function Permission({ name, control }) {
  return (
    <Choice
      label={`Permission for ${name}`}
      options={ANSWERS}
      value={useSwitch(control)}
      onChange={control.set}
    />
  );
}

export function PhoneSettings({ remote }) {
  const { switches } = remote;
  const [width, setWidth] = useState(window.innerWidth);

  async function restart(changes) {
    await remote.flush();
    location.search = new URLSearchParams({ phone: remote.name, ...changes });
  }

  function resize(points) {
    window.frameElement.style.width = `${points}px`;
    setWidth(points);
  }

  return (
    <Section title={`Phone ${remote.name}`} open={false}>
      <Choice
        label="System language"
        options={LANGUAGES}
        value={useSwitch(switches.language)}
        onChange={language => restart({ language })}
      />
      <Choice label="Width" options={WIDTHS} value={width} onChange={resize} />
      {PERMISSIONS.map(name => (
        <Permission key={name} name={name} control={switches[name]} />
      ))}
      <Toggle
        label="App in the foreground"
        value={switches.active.get()}
        onChange={switches.active.set}
      />
      <div className="buttons">
        <button onClick={() => restart()}>Kill and reopen</button>
        <button onClick={() => restart({ erase: true })}>Reinstall</button>
      </div>
    </Section>
  );
}

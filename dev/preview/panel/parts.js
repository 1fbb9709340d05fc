import { useSyncExternalStore } from 'react';

export const useSwitch = ({ subscribe, get }) =>
  useSyncExternalStore(subscribe, get);

export function Section({ title, open = true, children }) {
  return (
    <details open={open}>
      <summary>{title}</summary>
      <div className="rows">{children}</div>
    </details>
  );
}

/** `options` maps each value to its words. */
export function Choice({ label, options, value, onChange }) {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(options).map(([option, words]) => (
          <option key={option} value={option}>
            {words}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Toggle({ label, value, onChange }) {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        defaultChecked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

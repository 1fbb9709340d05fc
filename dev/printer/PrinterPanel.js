import { useEffect, useState } from 'react';
import { drawPaper } from './drawPaper.js';

const CONDITIONS = {
  Ready: {},
  'Gives no status': { answers: false },
  'Falls asleep': { fault: 'asleep' },
  'Bluetooth off': { fault: 'bluetoothOff' },
  'Out of range': { fault: 'outOfRange' },
  'Out of paper': { fault: 'outOfPaper' },
  'Cover open': { fault: 'coverOpen' },
  'Loses the link midway': { fault: 'linkLost', afterBytes: 200 },
};

const JOBS_SHOWN = 3;

/** The stand-in printer's condition, and its latest paper, newest first. */
export function PrinterPanel({ printer }) {
  const [jobs, setJobs] = useState(printer.jobs);
  useEffect(() => printer.subscribe(() => setJobs(printer.jobs())), [printer]);

  const setCondition = ({ target }) =>
    printer.set({ fault: null, answers: true, ...CONDITIONS[target.value] });

  return (
    <div style={styles.panel}>
      <select aria-label="Printer condition" onChange={setCondition}>
        {Object.keys(CONDITIONS).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
      {jobs.length === 0 && <small>Nothing has been printed yet.</small>}
      {jobs
        .slice(-JOBS_SHOWN)
        .reverse()
        .map((bytes, age) => (
          <canvas
            key={jobs.length - age}
            ref={canvas => {
              if (canvas) {
                drawPaper(canvas, bytes);
              }
            }}
            role="img"
            aria-label={`Printed paper ${jobs.length - age}`}
            style={styles.paper}
          />
        ))}
    </div>
  );
}

const styles = {
  panel: { display: 'flex', flexDirection: 'column', gap: 12 },
  paper: { width: '100%', filter: 'drop-shadow(0 1px 3px #0004)' },
};

import { useEffect, useState } from 'react';

import { relaunchWith } from './launchOptions';
import { getModeControls, getModes, type PreviewServices } from './previewServices';

const POLL_INTERVAL_MS = 500;
const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_STEPS_IN_DAYS = [-1, 1, 7, 31];

function getSnapshot(services: PreviewServices) {
  return { now: services.clock.getNow(), modes: getModes(services) };
}

export function Panel({ services }: { services: PreviewServices }) {
  const controls = window.previewControls;
  const [{ now, modes }, setSnapshot] = useState(() => getSnapshot(services));

  // The app changes some modes itself, and fakes have no change events.
  useEffect(() => {
    const timer = setInterval(() => setSnapshot(getSnapshot(services)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  function moveClock(dayCount: number) {
    controls.setNow(new Date(services.clock.getNow().getTime() + dayCount * DAY_MS).toISOString());
  }

  function changeMode(serviceName: string, mode: string) {
    controls.setMode(serviceName, mode);
    setSnapshot(getSnapshot(services));
  }

  return (
    <aside className="panel" aria-label="Development panel">
      <h2>Data</h2>
      <p>Both buttons first erase everything stored in this browser.</p>
      <button
        onClick={() => relaunchWith({ hasSampleRecords: true, isOnboarded: true, isPro: true })}
      >
        Load sample records
      </button>
      <button onClick={() => relaunchWith({})}>Reset</button>

      <h2>Clock</h2>
      <p>{now.toLocaleString('en-US', { dateStyle: 'full', timeStyle: 'short' })}</p>
      {CLOCK_STEPS_IN_DAYS.map((dayCount) => (
        <button key={dayCount} onClick={() => moveClock(dayCount)}>
          {dayCount > 0 ? `+${dayCount}` : dayCount} d
        </button>
      ))}
      <button onClick={() => controls.setNow(new Date().toISOString())}>Now</button>

      <h2>Leave and return</h2>
      <button onClick={() => controls.sendToBackground(10)}>After 10 seconds</button>
      <button onClick={() => controls.sendToBackground(120)}>After 2 minutes</button>

      <h2>Fakes</h2>
      {[...getModeControls(services)].map(([serviceName, control]) => (
        <label key={serviceName}>
          {serviceName === 'databaseFile' ? 'database fault' : serviceName}
          <select
            value={modes[serviceName]}
            onChange={(event) => changeMode(serviceName, event.target.value)}
          >
            {control.modes.map((mode) => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={controls.endPro}>End Pro in the store</button>
    </aside>
  );
}

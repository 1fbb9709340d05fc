import { clockOf, timeAt } from '@dalguji/core/days.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice.js';
import { usePermission } from '../../hooks/usePermission.js';
import { useSetting } from '../../hooks/useSetting.js';
import { useSheet } from '../../hooks/useSheet.js';

const FIRST_HABIT = { clock: '08:00', returnToStart: false };

/** Where and when a van leaves: as `saved` has it, or else as last time. */
export function useDeparture(date, saved) {
  const { t } = useTranslation();
  const { location } = useDevice();
  const askForLocation = usePermission('location');
  const startSheet = useSheet();
  const [habit, setHabit] = useSetting('departure', FIRST_HABIT);
  const [openedAt] = useState(() => new Date().toISOString());
  const [start, setStart] = useState(
    saved?.start && { ...saved.start, label: t('deliveries.start.saved') },
  );
  const [chosen, setChosen] = useState(
    saved
      ? { clock: clockOf(saved.departAt), returnToStart: saved.returnToStart }
      : {},
  );

  const isTooLate = timeAt(date, habit.clock) < openedAt;
  const clock = chosen.clock ?? (isTooLate ? clockOf(openedAt) : habit.clock);
  const returnToStart = chosen.returnToStart ?? habit.returnToStart;

  function choose(change) {
    setChosen({ ...chosen, ...change });
    setHabit({ ...habit, ...change });
  }

  async function findPhone() {
    const position =
      (await askForLocation()) && (await location.current().catch(() => null));
    return position
      ? { ...position, label: t('deliveries.start.position') }
      : null;
  }

  async function pickStart(problem) {
    const picked = await new Promise(resolve =>
      startSheet.open({ problem, resolve }),
    );
    startSheet.close();
    setStart(picked ?? start);
    return picked;
  }

  /** The start, from the phone's position or else from the user. Null if they give none. */
  async function requireStart() {
    const known = start ?? (await findPhone());
    if (!known) {
      return pickStart('deliveries.noPosition');
    }
    setStart(known);
    return known;
  }

  return {
    fields: { start, departAt: timeAt(date, clock), returnToStart },
    clock,
    resume: saved?.resume,
    choose,
    findPhone,
    pickStart,
    requireStart,
    startSheet,
  };
}

let count = 0;

/** The next of the demo's ids, which sort before any that a phone makes. */
export function demoId() {
  count += 1;
  return `01800000-0000-7000-8000-${String(count).padStart(12, '0')}`;
}

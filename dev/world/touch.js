import { eventually } from './eventually.js';

const EXACT = { exact: true };
const VISIBLE = { visible: true };

/** What a user does with a phone: look at it, tap it and type. */
export function touch(page) {
  const text = () => page.locator('body').innerText();

  // An open sheet or dialog covers the screen, and the last one covers the rest.
  const front = page
    .locator('body, [aria-modal="true"]')
    .filter(VISIBLE)
    .last();

  const named = (scope, name, options) =>
    scope
      .getByText(name, options)
      .or(scope.getByLabel(name, options))
      .filter(VISIBLE);

  async function explained(step) {
    try {
      return await step;
    } catch (error) {
      throw new Error(`${error.message}\nThe screen shows:\n${await text()}`);
    }
  }

  /** A control named just so if there is one, else anything that has the words. */
  async function findTarget(name) {
    const controls = front.locator('[tabindex="0"], [tabindex="0"] *');
    const exact = named(front, name, EXACT);
    for (const each of [exact.and(controls), exact, named(front, name)]) {
      if ((await each.count()) > 0) {
        return each.first();
      }
    }
    return null;
  }

  async function tap(name) {
    const target = await eventually(name, () => findTarget(name));
    // A click that meets the shield waits far longer than the shield stays up.
    await page.waitForFunction(
      () => !document.querySelector('[data-testid="tap-shield"]'),
    );
    await target.click();
  }

  function fill(label, value) {
    return front
      .getByLabel(label, EXACT)
      .or(front.getByPlaceholder(label, EXACT))
      .and(front.locator('input, textarea'))
      .filter(VISIBLE)
      .first()
      .fill(String(value));
  }

  async function enterIn(testId, value) {
    await page.getByTestId(testId).fill(value);
    await page.getByTestId(testId).press('Enter');
  }

  const waitFor = (name, state) => named(page, name).first().waitFor({ state });

  return {
    text,
    tap: name => explained(tap(name)),
    fill: (label, value) => explained(fill(label, value)),
    see: name => explained(waitFor(name, 'visible')),
    seeNo: name => explained(waitFor(name, 'detached')),
    scan: code => explained(enterIn('scanner', code)),
    pick: dayOrTime => explained(enterIn('picker', dayOrTime)),
  };
}

import { keyValues } from './keyValues.js';
import { newId } from './newId.js';

// Crockford's base 32: nothing in it is misread over the phone or on a slip.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

// The last bytes of an id are random.
const newTag = () =>
  newId()
    .slice(-8)
    .match(/../g)
    .map(byte => ALPHABET[parseInt(byte, 16) % ALPHABET.length])
    .join('');

/**
 * The number that a document carries until the server gives it its own, such as
 * 'P270108-K7Q2-01': the day, this phone's tag and a count.
 */
export async function nextProvisionalNumber(execute, day) {
  const state = keyValues(execute, 'syncState');
  const tag = (await state.get('phoneTag')) ?? newTag();
  await state.set('phoneTag', tag);
  const [{ count }] = await execute(
    `INSERT INTO provisionalCounts (day, count) VALUES (?, 1)
     ON CONFLICT (day) DO UPDATE SET count = count + 1
     RETURNING count`,
    [day],
  );
  const date = day.slice(2).replaceAll('-', '');
  return `P${date}-${tag}-${String(count).padStart(2, '0')}`;
}

import { Problem } from '@dalguji/core/Problem.js';
import { useDevice } from './useDevice.js';

// People add "(2nd floor)" or a second number after the first. Its ninth digit is
// in its last group, so from there a space or a bracket ends it.
const FIRST_NUMBER = /\+?\d([\s().-]*\d){0,8}[\d.-]*/;

/** Returns `call(phone)`, which opens the phone's dialler. */
export function useCall() {
  const { links } = useDevice();
  return async function call(phone) {
    const [number = ''] = phone.match(FIRST_NUMBER) ?? [];
    try {
      await links.open(`tel:${number.replace(/[^\d+]/g, '')}`);
    } catch {
      throw new Problem('common.cannotCall', { phone });
    }
  };
}

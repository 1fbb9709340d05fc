import { Problem } from '@dalguji/core/Problem.js';
import { useDevice } from './useDevice.js';

// The first number in the text: people add "(shop)" or a second one after it.
const FIRST_NUMBER = /\+?\d[\d\s().-]*\d/;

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

import { uploadFiles } from '../files/uploadFiles.js';
import { locateAddresses } from './locateAddresses.js';

/**
 * Work that needs the server but is not an action, each an async function of
 * {db, api, device}. They run in order after every sync that got through, so one
 * that fails is tried again after the next.
 */
export const jobs = [locateAddresses, uploadFiles];

export { preparePreview as default } from '../../dev/metro.js';

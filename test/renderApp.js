import { App } from '../src/App.js';
import { renderSignedIn } from './renderSignedIn.js';

/** The whole app on a fake device, at Home or, with `as: null`, at Sign in. */
export const renderApp = (options = {}) =>
  renderSignedIn(options, ({ device, probe }) => (
    <App device={device}>{probe}</App>
  ));

import { WHOLESALER } from '../town/addresses.js';
import { createSwitch } from './createSwitch.js';

/** A switch at 'ask' is a permission that the user grants once the app asks. */
function createPermissions(switches, links) {
  return {
    async check(name) {
      const state = switches[name].get();
      return state === 'ask' ? 'denied' : state;
    },
    async request(name) {
      if (switches[name].get() === 'ask') {
        switches[name].set('granted');
      }
      return switches[name].get();
    },
    openSettings: () => links.open('app-settings:'),
  };
}

function createLocation({ position, location: permission }) {
  const fix = () => (permission.get() === 'granted' ? position.get() : null);

  return {
    async current() {
      if (!fix()) {
        throw new Error('The phone has no position.');
      }
      return fix();
    },
    watch(listener) {
      const report = () => fix() && listener(fix());
      report();
      return position.subscribe(report);
    },
  };
}

/** The parts of a device that tell the app about the world, and their switches. */
export function createSensors({ language, links }) {
  const switches = {
    language: createSwitch(language),
    online: createSwitch(true),
    active: createSwitch(true),
    position: createSwitch({ lat: WHOLESALER.lat, lng: WHOLESALER.lng }),
    location: createSwitch('granted'),
    camera: createSwitch('granted'),
    bluetooth: createSwitch('granted'),
  };

  const sensors = {
    locale: { language: switches.language.get },
    appState: { subscribe: switches.active.subscribe },
    network: {
      subscribe(listener) {
        listener(switches.online.get());
        return switches.online.subscribe(listener);
      },
    },
    permissions: createPermissions(switches, links),
    location: createLocation(switches),
  };

  return { sensors, switches };
}

import { createRoot } from 'react-dom/client';
import { Panel } from './Panel.js';

/** Draws the side panel in the page around the phone's frame, if there is one. */
export function mountPanel(remote) {
  const place = window.parent.document.getElementById('panel');
  if (place) {
    const container = document.createElement('div');
    place.replaceChildren(container);
    createRoot(container).render(<Panel remote={remote} />);
  }
}

import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { languageFor } from '@domain/wording/language';
import { createBrowserPlatform } from '@platform/browser';
import { startRuntime } from '@store/runtime';
import { App } from '../App';

// Takes the tabs that are not shown out of the page, and so out of the tab order.
enableScreens();

// A browser would take a held row's drag for a scroll, and cancel it.
document.addEventListener(
  'touchmove',
  (event) => {
    if (document.querySelector('[data-testid=held-drag]'))
      event.preventDefault();
  },
  { passive: false }
);

// A browser scrolls under a finger, but not under a mouse.
let heldStrip: Element | null = null;
document.addEventListener('mousedown', ({ target }) => {
  heldStrip = (target as Element).closest('[data-testid=hourly-strip]');
});
document.addEventListener('mousemove', ({ buttons, movementX }) => {
  if (heldStrip && buttons) heldStrip.scrollLeft -= movementX;
});

const platform = createBrowserPlatform();
document.documentElement.lang = languageFor(platform.languageTag());

const root = document.getElementById('root');
if (root) createRoot(root).render(<App runtime={startRuntime(platform)} />);

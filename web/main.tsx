import { createRoot } from 'react-dom/client';
import { languageFor } from '@domain/wording/language';
import { createBrowserPlatform } from '@platform/browser';
import { startRuntime } from '@store/runtime';
import { App } from '../App';

const platform = createBrowserPlatform();
document.documentElement.lang = languageFor(platform.languageTag());

const root = document.getElementById('root');
if (root) createRoot(root).render(<App runtime={startRuntime(platform)} />);

import './web/frame.css';
import {createElement} from 'react';
import {createRoot} from 'react-dom/client';
import {App} from './src/frontend/App';
import {createRuntime} from './src/frontend/runtime/createRuntime';
import {createServices} from './src/frontend/services/createServices';

const runtime = createRuntime(createServices());
const root = document.getElementById('root');
// The address may name a screen of the resort, which must be open first.
void runtime.resorts.restored.then(() => {
  if (root) createRoot(root).render(createElement(App, {runtime}));
});

const declareLanguage = (): void => {
  document.documentElement.lang = runtime.language.store.getState().intl.locale;
};
declareLanguage();
runtime.language.store.subscribe(declareLanguage);

void navigator.serviceWorker.register('/offline-worker.js');

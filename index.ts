import './src/frontend/lib/intlPolyfills';
import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import {App} from './src/frontend/App';
import {createRuntime} from './src/frontend/runtime/createRuntime';
import {createServices} from './src/frontend/services/createServices';

// Built outside React, since the system may start the app for a background fix with no screen.
const runtime = createRuntime(createServices());

registerRootComponent(() => createElement(App, {runtime}));

import { registerRootComponent } from 'expo';
import App from './App';

registerRootComponent(App);

// Stores the whole app for use with no connection. Browsers offer this only over HTTPS and on localhost.
window.addEventListener('load', () =>
  navigator.serviceWorker?.register('/app/service-worker.js').catch(console.warn),
);

import { registerRootComponent } from 'expo';
import App from './App';
import { keepForOffline, loadSharedCodeLazily } from './services/webApp';

loadSharedCodeLazily();
registerRootComponent(App);
keepForOffline();

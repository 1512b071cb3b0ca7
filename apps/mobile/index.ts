import { registerRootComponent } from 'expo';
import { defineTrayTask } from './src/services/push/deviceGateway';
import { App } from './src/shell/App';

// A push can start the app in the background, where no component is ever mounted.
defineTrayTask();
registerRootComponent(App);

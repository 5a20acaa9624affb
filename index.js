import { registerRootComponent } from 'expo';

import App from './App';
import { registerWidget } from './includes/device/widget';

registerRootComponent(App);
registerWidget();

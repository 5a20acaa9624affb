// It sets up `import()` in a browser.
import 'expo';

import { registerApp } from './components/app/registerApp';
import { registerWidget } from './includes/device/widget';
import { isForeground } from './includes/live/foreground';
import { launch } from './includes/live/launch';

// The first request goes out before React has started. Android also runs this file just to redraw the widget.
if (isForeground()) launch();

registerApp();
registerWidget();

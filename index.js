import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { registerWidget } from './includes/device/widget';
import { isForeground } from './includes/live/foreground';
import { launch } from './includes/live/launch';

// The first request goes out before React has started. Android also runs this file just to redraw the widget.
if (isForeground()) launch();

// The screens' code is loaded at the first render, while that request is on its way.
registerRootComponent(() => createElement(require('./App').default));
registerWidget();

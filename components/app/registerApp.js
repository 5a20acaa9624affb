import { registerRootComponent } from 'expo';
import { createElement } from 'react';

/** The screens' code runs at the first render, while the first request is on its way. */
export const registerApp = () => registerRootComponent(() => createElement(require('../../App').default));

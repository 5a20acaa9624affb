import { registerRootComponent } from 'expo';

/** The screens are in scripts of their own, which a browser compiles while the first script sends the first request. */
export const registerApp = () => import('../../App').then(app => registerRootComponent(app.default));

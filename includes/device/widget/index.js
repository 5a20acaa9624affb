// Browsers have no widget. Phones get index.ios.js or index.android.js.
export const hasWidget = false;

export function registerWidget() {}

export async function showInWidget() {}

// Android's notification channels. The rider can silence or block each in Settings.
export const ALERT_CHANNEL = 'alerts';
export const COUNTDOWN_CHANNEL = 'countdown';

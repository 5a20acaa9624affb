import { isRunningInExpoGo } from 'expo';

import { quietCountdown } from './quietCountdown';

// Expo Go has no notify-kit, and throws at the first use of it.
export const LiveCountdown = isRunningInExpoGo() ? quietCountdown : require('./tickingCountdown').tickingCountdown;

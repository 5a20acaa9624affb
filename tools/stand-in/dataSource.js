import { parseProjectEnv } from '@expo/env';

import { readKey } from '../../includes/rules/connection';
import { startForwarder } from '../forwarder';
import { BASE_PATH } from './http';
import { startStandIn } from './server';

/**
 * Starts what the app in development gets its data from: the forwarder if there is a key, or else the stand-in.
 * Gives `{hasKey, url, close}`, where `url` is the address to hand to the app.
 */
export async function startDataSource({ projectRoot, mode, env, port, tables, upstream }) {
    // As in Expo, the environment wins over the .env files.
    const settings = { ...parseProjectEnv(projectRoot, { mode, systemEnv: env }).env, ...env };
    const key = readKey(settings.EXPO_PUBLIC_DATAMALL_KEY ?? '');

    // Expo Go reaches the stand-in over the LAN.
    const startOn = at =>
        key ? startForwarder({ key, upstream, port: at }) : startStandIn({ tables, host: '0.0.0.0', port: at });
    const server = await startOn(port).catch(error => (error.code === 'EADDRINUSE' ? startOn(0) : Promise.reject(error)));

    return {
        hasKey: Boolean(key),
        url: settings.EXPO_PUBLIC_DATAMALL_URL?.trim() || `http://localhost:${new URL(server.origin).port}${BASE_PATH}`,
        close: server.close
    };
}

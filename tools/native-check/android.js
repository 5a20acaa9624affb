import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ALLOWED, BLOCKED } from '../../plugins/permissions';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

// No change to the allowed list may let these in.
const NEVER = /BACKGROUND_LOCATION|ACTIVITY_RECOGNITION|STORAGE|SYSTEM_ALERT_WINDOW|AD_ID|c2dm|USE_EXACT_ALARM/;
const NEEDED = ['ACCESS_FINE_LOCATION', 'POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'];

export const namesOf = (elements = []) => elements.map(element => element.$['android:name']).sort();

function checkPermissions(permissions) {
    const isRemoved = permission => permission.$['tools:node'] === 'remove';
    const asked = namesOf(permissions.filter(permission => !isRemoved(permission)));

    assert.deepEqual(asked, [...ALLOWED].sort());
    assert.deepEqual(namesOf(permissions.filter(isRemoved)), [...BLOCKED].sort());
    assert.deepEqual(asked.filter(name => NEVER.test(name)), []);
    assert.deepEqual(NEEDED.filter(name => !asked.includes(`android.permission.${name}`)), []);
}

export async function checkAndroid(folder, config, settings) {
    const main = file => path.join(folder, 'android/app/src/main', file);
    const manifest = await readAndroidManifestAsync(main('AndroidManifest.xml'));
    const application = getMainApplicationOrThrow(manifest);

    checkPermissions(manifest.manifest['uses-permission']);
    assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['livebus']);
    assert.equal(getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY') ?? '', settings.GOOGLE_MAPS_API_KEY);
    assert.equal(application.$['android:usesCleartextTraffic'], undefined, 'Only debug builds may use plain http.');
    assert.deepEqual(namesOf(application.receiver), ['.widget.MediumWidget', '.widget.SmallWidget']);

    for (const name of ['SmallWidget', 'MediumWidget']) {
        fs.accessSync(main(`java/${config.android.package.replaceAll('.', '/')}/widget/${name}.java`));
        assert.match(
            fs.readFileSync(main(`res/xml/widgetprovider_${name.toLowerCase()}.xml`), 'utf8'),
            /updatePeriodMillis="1800000"/
        );
    }
    for (const image of [
        'drawable-xxhdpi/notification_icon.png',
        'drawable-night-xxhdpi/splashscreen_logo.png',
        'mipmap-xxhdpi/ic_launcher_monochrome.webp'
    ]) {
        fs.accessSync(main(`res/${image}`));
    }
}

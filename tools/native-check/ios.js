import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { parse } from '@expo/plist/build/parse';
import { IOSConfig } from 'expo/config-plugins';

import { colourNames } from './swift';

const { getBuildConfigurationsForListId, getPbxproj, unquote } = IOSConfig.XcodeUtils;
const GROUPS = 'com.apple.security.application-groups';

export function checkIos(folder, config, settings) {
    const readPlist = file => ({ ...parse(fs.readFileSync(path.join(folder, 'ios', unquote(file)), 'utf8')) });
    const project = getPbxproj(folder);
    const targets = IOSConfig.Target.getNativeTargets(project).map(([, target]) => target);
    const [app, widget] = targets;
    const appId = config.ios.bundleIdentifier;
    // The Swift works this name out from the widget's own identifier, and JavaScript reads it from `extra`.
    const group = `group.${appId}`;

    // Checks what both targets need, in Debug and in Release, and returns the target's Info.plist.
    function checkTarget(target, bundleId, entitlements) {
        const builds = getBuildConfigurationsForListId(project, target.buildConfigurationList)
            .map(([, build]) => build.buildSettings);

        assert.equal(builds.length, 2);
        for (const build of builds) {
            assert.equal(unquote(build.PRODUCT_BUNDLE_IDENTIFIER), bundleId);
            assert.equal(unquote(build.DEVELOPMENT_TEAM ?? ''), settings.APPLE_TEAM_ID);
            assert.equal(unquote(build.TARGETED_DEVICE_FAMILY), '1,2');
            assert.deepEqual(readPlist(build.CODE_SIGN_ENTITLEMENTS), entitlements);
        }

        return readPlist(builds[0].INFOPLIST_FILE);
    }

    assert.deepEqual(
        targets.map(target => unquote(target.productType)),
        ['com.apple.product-type.application', 'com.apple.product-type.app-extension']
    );
    assert.match(project.writeSync(), new RegExp(`${widget.name}.appex in Embed Foundation Extensions`));
    assert.equal(config.extra.appGroup, group);

    const appInfo = checkTarget(app, appId, { [GROUPS]: [group], 'com.apple.developer.usernotifications.time-sensitive': true });
    const widgetInfo = checkTarget(widget, `${appId}.widget`, { [GROUPS]: [group] });
    const asked = Object.keys(appInfo).filter(key => /UsageDescription|BackgroundModes/.test(key));

    assert.deepEqual(asked, ['NSLocationWhenInUseUsageDescription']);
    assert(appInfo.CFBundleURLTypes.some(type => type.CFBundleURLSchemes.includes('livebus')), 'livebus:// is not registered.');
    assert.equal(appInfo.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
    assert.equal(widgetInfo.NSExtension.NSExtensionPointIdentifier, 'com.apple.widgetkit-extension');

    for (const name of colourNames()) fs.accessSync(path.join(folder, `targets/widget/Assets.xcassets/${name}.colorset`));
}

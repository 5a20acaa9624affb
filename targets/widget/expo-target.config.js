const { PALETTES } = require('../../includes/theme/palette');

const colour = name => ({ light: PALETTES.light[name], dark: PALETTES.dark[name] });

module.exports = config => ({
    type: 'widget',
    name: 'BusWidget',
    displayName: config.name,
    // Timeline.swift finds the App Group by taking this ending off.
    bundleIdentifier: '.widget',
    appleTeamId: config.ios.appleTeamId,
    // The first version with containerBackground.
    deploymentTarget: '17.0',
    entitlements: { 'com.apple.security.application-groups': [config.extra.appGroup] },
    colors: {
        $accent: colour('accent'),
        $widgetBackground: colour('card'),
        // Prefixed, as Xcode makes a symbol of each name and `green` is taken.
        ...Object.fromEntries(['text', 'muted', 'offline', 'green', 'amber', 'red'].map(name => [`tone-${name}`, colour(name)]))
    }
});

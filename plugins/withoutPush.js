const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always asks for push, and the app's notifications are all local.
// Mods run in reverse order, so this plugin is listed before that one.
module.exports = config => withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];

    return mod;
});

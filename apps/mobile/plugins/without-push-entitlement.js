const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the entitlement that expo-notifications adds. The reminder is local, so the app uses no push service. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};

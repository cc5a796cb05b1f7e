const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications adds the push entitlement, but reminders are local notifications only.
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};

import { type ConfigPlugin, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/**
 * expo-notifications and expo-widgets always declare push notifications and Live Activities. The
 * app uses neither. Mods run in reverse order, so this plugin must be listed before both.
 */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(configWithoutPush, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });
};

export default withoutUnusedCapabilities;

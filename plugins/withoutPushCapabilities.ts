import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-widgets always declares push notifications and Live Activities. The app uses neither. */
const withoutPushCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

  return withInfoPlist(configWithoutPush, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
};

export default withoutPushCapabilities;

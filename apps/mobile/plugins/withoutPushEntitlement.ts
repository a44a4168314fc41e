import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the entitlement that expo-notifications always adds. Local notifications need none. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

export default withoutPushEntitlement;

const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the local network permission of the development launcher. The release does not link the launcher, but
 * Expo CLI applies its plugin because the dev workspace installs it in the shared node_modules.
 */
module.exports = function withoutLocalNetworkAccess(config) {
    return withInfoPlist(config, (plistConfig) => {
        delete plistConfig.modResults.NSBonjourServices;
        delete plistConfig.modResults.NSLocalNetworkUsageDescription;
        return plistConfig;
    });
};

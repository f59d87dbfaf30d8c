import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Hands `modules/store-billing` the public key with which Google Play signs purchases. */
const withPlayLicenseKey: ConfigPlugin<{ licenseKey?: string }> = (config, { licenseKey }) =>
  withAndroidManifest(config, (mod) => {
    if (licenseKey) {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(
        application,
        'expo.modules.storebilling.LICENSE_KEY',
        licenseKey,
      );
    }
    return mod;
  });

export default withPlayLicenseKey;

import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';

const DATABASE_SIZE_MB = 512;

/**
 * By default AsyncStorage caps its Android database at 6 MB and keeps its iOS files out of the
 * phone's backup. Both would lose journal entries.
 */
const withStorageSettings: ConfigPlugin = (config) => {
  const configWithSize = withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return mod;
  });
  return withInfoPlist(configWithSize, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return mod;
  });
};

export default withStorageSettings;

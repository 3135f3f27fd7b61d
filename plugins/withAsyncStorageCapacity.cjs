const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's Android database is capped at 6 MB by default, and the quiz history is never pruned.
const CAPACITY_MB = '64';

module.exports = function withAsyncStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      CAPACITY_MB,
    );
    return gradleConfig;
  });
};

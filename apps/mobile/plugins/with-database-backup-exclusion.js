const { withAppDelegate } = require('expo/config-plugins');
const { insertBefore } = require('./insert-before');

const EXCLUSION_CODE = `var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
    var databaseDirectoryValues = URLResourceValues()
    databaseDirectoryValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
    try? databaseDirectory.setResourceValues(databaseDirectoryValues)

    `;

/** Keeps expo-sqlite's directory out of iCloud backups, as App Store guideline 5.1.3 requires for health data. */
module.exports = function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = insertBefore(modResults.contents, 'let delegate = ReactNativeDelegate()', EXCLUSION_CODE);
    return modConfig;
  });
};

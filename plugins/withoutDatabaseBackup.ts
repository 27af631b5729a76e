// Excludes expo-sqlite's directory from iCloud backups. iOS has no Info.plist key for this, only a file attribute.
import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on the database directory: %@", error.localizedDescription)
    }`;

const withoutDatabaseBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws if a new template lacks the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'zulfa-database-backup',
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withoutDatabaseBackup;

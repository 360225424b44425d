import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUSION_SOURCE = `    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documentsUrl.setResourceValues(backupValues)`;

/** Inserts the exclusion into the launch method of `appDelegate`, and throws if there is none. */
export function insertBackupExclusion(appDelegate: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegate,
    newSrc: EXCLUSION_SOURCE,
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
    offset: 0,
    tag: 'exclude-documents-from-backup',
    comment: '//',
  }).contents;
}

/** Keeps the databases and media, which are in Documents, out of iCloud and computer backups. */
const withoutIosBackup: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = insertBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });

export default withoutIosBackup;

/**
 * Android backs up only what these rules include, so the session token stays out. Attachments are part of a
 * device-to-device transfer only: a cloud backup above 25 MB is skipped as a whole, database included.
 */
const {mkdir, writeFile} = require('node:fs/promises');
const {dirname, join} = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

const DATABASE_RULES = [
  '<include domain="file" path="SQLite" />',
  // AsyncStorage
  '<include domain="database" path="." />',
];

const createAttachmentRule = (attributes = '') =>
  `<include domain="file" path="Attachments"${attributes} />`;

const createElement = (name, childLines) => [
  `<${name}>`,
  ...childLines.map(line => `  ${line}`),
  `</${name}>`,
];

const RESOURCE_FILES = {
  'xml/backup_rules.xml': createElement('full-backup-content', DATABASE_RULES),
  // `requireFlags` exists from Android 9.
  'xml-v28/backup_rules.xml': createElement('full-backup-content', [
    ...DATABASE_RULES,
    createAttachmentRule(' requireFlags="deviceToDeviceTransfer"'),
  ]),
  // Replaces the other two from Android 12.
  'xml/data_extraction_rules.xml': createElement('data-extraction-rules', [
    ...createElement('cloud-backup', DATABASE_RULES),
    ...createElement('device-transfer', [
      ...DATABASE_RULES,
      createAttachmentRule(),
    ]),
  ]),
};

async function writeResourceFiles(modConfig) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
    modConfig.modRequest.projectRoot,
  );
  for (const [relativePath, lines] of Object.entries(RESOURCE_FILES)) {
    const path = join(resourceDirectory, relativePath);
    await mkdir(dirname(path), {recursive: true});
    await writeFile(path, `${lines.join('\n')}\n`);
  }
  return modConfig;
}

function referenceResourceFiles(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    modConfig.modResults,
  );
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return modConfig;
}

module.exports = config =>
  withDangerousMod(withAndroidManifest(config, referenceResourceFiles), [
    'android',
    writeResourceFiles,
  ]);

const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// The key that decrypts these entries never leaves the phone's keystore.
const SECURE_STORE_EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml" />';

// Rules without an include element cover every other file, database and preference of the app.
const RULE_FILES = [
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>
  ${SECURE_STORE_EXCLUSION}
</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${SECURE_STORE_EXCLUSION}</cloud-backup>
  <device-transfer>${SECURE_STORE_EXCLUSION}</device-transfer>
</data-extraction-rules>`,
  },
];

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { resourceName, xml } of RULE_FILES) {
    await writeFile(path.join(directory, `${resourceName}.xml`), `${xml}\n`);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, resourceName } of RULE_FILES) {
    application.$[attribute] = `@xml/${resourceName}`;
  }
  return config;
}

/** Makes Android's backup and device transfer carry everything except the secure store. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRuleFiles]),
    referenceRuleFiles,
  );
};

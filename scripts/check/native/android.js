// The manifest's permissions, and that what it and the resources name exists.
const path = require('node:path');
const { exists, filesIn, missingFrom, read, xmlValues } = require('./project');

const MAIN = 'android/app/src/main';
const MANIFEST = `${MAIN}/AndroidManifest.xml`;
const WIDGET_LIBRARY =
  'node_modules/react-native-android-widget/android/src/main';
const NAME = '@*[local-name()="name"]';

const PERMISSIONS = [
  'INTERNET',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
].map((name) => `android.permission.${name}`);

const permissionFaults = () => {
  const asked = xmlValues(
    MANIFEST,
    `//uses-permission[not(@*[local-name()="node"]="remove")]/${NAME}`
  );
  return [
    ...missingFrom(asked, PERMISSIONS).map((name) => `${name} is missing`),
    ...missingFrom(PERMISSIONS, asked).map((name) => `${name} is not expected`),
  ];
};

const classFaults = () =>
  xmlValues(MANIFEST, `(//application | //activity | //receiver)/${NAME}`)
    .filter((name) => !exists(`${MAIN}/java/lt/giedra/app/${name.slice(1)}.kt`))
    .map((name) => `the manifest names a missing class ${name}`);

const resourcesIn = (file) => {
  const [kind] = path.basename(path.dirname(file)).split('-');
  if (kind !== 'values') return [`@${kind}/${path.parse(file).name}`];
  return [...read(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, type, name]) => `@${type}/${name}`
  );
};

const resourceFaults = () => {
  const defined = [MAIN, WIDGET_LIBRARY]
    .flatMap((folder) => filesIn(`${folder}/res`, /\.(xml|png)$/))
    .flatMap(resourcesIn);
  const used = filesIn(MAIN, /\.xml$/)
    .flatMap((file) => read(file).match(/@\w+\/\w+/g) ?? [])
    // AppCompat's own.
    .filter((name) => !name.includes('/abc_'));
  return missingFrom(defined, used).map((name) => `${name} does not exist`);
};

const translationFaults = () => {
  const [lithuanian, english] = ['values-lt', 'values'].map((folder) =>
    xmlValues(
      `${MAIN}/res/${folder}/strings.xml`,
      '//string[not(@translatable)]/@name'
    )
  );
  return missingFrom(lithuanian, english).map(
    (name) => `${name} is not in Lithuanian`
  );
};

// FETCH_JOB_ID in the background fetch library's BackgroundFetchConfig.java.
const WARNING_JOB = 999;

const jobIdFaults = () => {
  const [, firstId = '0'] =
    /Configuration\.Provider[^]*setJobSchedulerJobIdRange\(([\d_]+)/.exec(
      read(`${MAIN}/java/lt/giedra/app/MainApplication.kt`)
    ) ?? [];
  const isConfigured = xmlValues(
    MANIFEST,
    `//meta-data[@*[local-name()="node"]="remove"]/${NAME}`
  ).includes('androidx.work.WorkManagerInitializer');
  return isConfigured && Number(firstId.replace(/_/g, '')) > WARNING_JOB
    ? []
    : [`WorkManager may take job id ${WARNING_JOB}`];
};

const checkAndroid = () => [
  ...jobIdFaults(),
  ...permissionFaults(),
  ...classFaults(),
  ...resourceFaults(),
  ...translationFaults(),
];

module.exports = { checkAndroid };

// That the Xcode project, its files and its two targets agree.
const path = require('node:path');
const {
  exists,
  filesIn,
  missingFrom,
  read,
  requireTool,
  xmlValues,
} = require('./project');

const PROJECT = 'ios/Giedra.xcodeproj/project.pbxproj';

/** The path of every file in the project's groups, by its id. */
const pathsUnder = (objects, id, folder) => {
  const { children, path: own = '', sourceTree } = objects[id];
  // Products, the SDK and Pods exist only on a Mac.
  if (sourceTree !== '<group>' || own === 'Pods') return [];
  const file = path.posix.join(folder, own);
  return children
    ? children.flatMap((child) => pathsUnder(objects, child, file))
    : [[id, file]];
};

const plistArray = (file, key) =>
  xmlValues(file, `//key[.="${key}"]/following-sibling::array[1]/string`);

const fileFaults = (paths, built) => {
  const fonts = filesIn('src/assets/typeface/fonts', /\.ttf$/);
  const needed = [
    ...filesIn('ios', /\.(swift|mm|strings|xcprivacy)$/),
    ...fonts,
  ];
  return [
    ...paths
      .filter((file) => !exists(file))
      .map((file) => `${file} does not exist`),
    ...missingFrom(built, needed).map((file) => `${file} is in no target`),
    ...missingFrom(
      plistArray('ios/Giedra/Info.plist', 'UIAppFonts'),
      fonts.map((file) => path.basename(file))
    ).map((font) => `${font} is not in UIAppFonts`),
  ];
};

const settingFaults = (settings) => {
  const [, appGroup] = read('ios/GiedraWidget/SharedStore.swift').match(
    /appGroup = "(.*)"/
  );
  const hasAppGroup = (file) =>
    plistArray(`ios/${file}`, 'com.apple.security.application-groups').includes(
      appGroup
    );
  return [
    ...settings
      .filter(({ INFOPLIST_FILE }) => !exists(`ios/${INFOPLIST_FILE}`))
      .map(({ PRODUCT_NAME }) => `${PRODUCT_NAME} has no Info.plist`),
    ...settings
      .filter(
        ({ CODE_SIGN_ENTITLEMENTS }) => !hasAppGroup(CODE_SIGN_ENTITLEMENTS)
      )
      .map(({ PRODUCT_NAME }) => `${PRODUCT_NAME} is not in ${appGroup}`),
    // The App Store refuses an extension whose version is not the app's.
    ...['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION']
      .filter((key) => settings.some((each) => each[key] !== settings[0][key]))
      .map((key) => `${key} differs between targets`),
  ];
};

const checkXcodeProject = () => {
  const source = read(PROJECT);
  const { objects, rootObject } =
    requireTool('@bacons/xcode/json').parse(source);
  const dangling = missingFrom(
    Object.keys(objects),
    source.match(/\b[0-9A-F]{24}\b/g)
  );
  if (dangling.length) return dangling.map((id) => `${id} is not defined`);

  const get = (id) => objects[id];
  const project = get(rootObject);
  const targets = project.targets.map(get);
  const paths = new Map(pathsUnder(objects, project.mainGroup, 'ios'));
  const builtIds = targets
    .flatMap((target) => target.buildPhases.map(get))
    .flatMap((phase) => phase.files.map((id) => get(id).fileRef))
    .flatMap((id) => get(id).children ?? id);
  const settings = targets
    .flatMap((target) => get(target.buildConfigurationList).buildConfigurations)
    .map((id) => get(id).buildSettings);
  const widget = targets.find(({ name }) => name === 'GiedraWidget');

  return [
    ...fileFaults(
      [...paths.values()],
      builtIds.map((id) => paths.get(id))
    ),
    ...settingFaults(settings),
    ...(builtIds.includes(widget?.productReference)
      ? []
      : ['the widget is not embedded in the app']),
  ];
};

module.exports = { checkXcodeProject };

// What Xcode 27 and iOS 27 demand. The sources are matched as text, not run.
const { exists, read, xmlValues } = require('./project');

const SCENE_CLASS =
  '//key[.="UIApplicationSceneManifest"]/following-sibling::dict[1]' +
  '//key[.="UISceneDelegateClassName"]/following-sibling::string[1]';
const STARTS_REACT_NATIVE = /withModuleName:/;

const codeOf = (file) => read(file).replace(/^\s*(\/\/|# ).*$/gm, '');
const unmet = (demands) =>
  Object.keys(demands).filter((fault) => !demands[fault]);

const checkSceneLifeCycle = () => {
  const [className] = xmlValues('ios/Giedra/Info.plist', SCENE_CLASS);
  if (!className) return ['Info.plist names no scene delegate'];
  const file = `ios/Giedra/${className.replace('$(PRODUCT_MODULE_NAME).', '')}.swift`;
  if (!exists(file)) return [`${file} does not exist`];

  const scene = codeOf(file);
  const [launch = ''] =
    codeOf('ios/Giedra/AppDelegate.swift').match(
      /didFinishLaunchingWithOptions[^]*?return true/
    ) ?? [];
  return unmet({
    'React Native is not started at launch, so a background fetch runs nothing':
      STARTS_REACT_NATIVE.test(launch),
    'a window is made at launch, outside any scene': !/UIWindow\(/.test(launch),
    'the scene starts React Native again': !STARTS_REACT_NATIVE.test(scene),
    'the scene shows no window':
      /UIWindow\(windowScene:[^]*rootViewController =[^]*makeKeyAndVisible/.test(
        scene
      ),
  });
};

const checkPodTargets = () =>
  unmet({
    "the Podfile's post_install does not raise every target's iOS version":
      /post_install do[^]*pods_project\.targets\.each[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = /.test(
        codeOf('ios/Podfile')
      ),
  });

const checkStatusBar = () => {
  const app = codeOf('ios/Giedra/AppDelegate.swift');
  const [, key] = /Settings\.set\({ (\w+)/.exec(
    read('src/platform/phone/index.ts')
  );
  return unmet({
    'Info.plist does not leave the status bar to view controllers':
      /StatusBarAppearance<\/key>\s*<true/.test(read('ios/Giedra/Info.plist')),
    'react-native-screens decides the style':
      /childForStatusBarStyle: UIViewController\? { nil }/.test(app),
    [`the root view controller does not read ${key}`]:
      app.includes('= RootViewController()') &&
      app.includes(`forKey: "${key}"`),
  });
};

module.exports = { checkPodTargets, checkSceneLifeCycle, checkStatusBar };

// Checks what can be checked of android/ and ios/ without the SDKs.
const { checkAndroid } = require('./native/android');
const {
  checkPodTargets,
  checkSceneLifeCycle,
  checkStatusBar,
} = require('./native/ios27');
const { checkAutolinking, checkCodegen } = require('./native/linking');
const { checkKotlin, checkSwift, checkXml } = require('./native/syntax');
const { checkXcodeProject } = require('./native/xcode');

// Each gives the list of its faults.
const checks = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'Kotlin syntax': checkKotlin,
  'Swift syntax': checkSwift,
  'plists and XML': checkXml,
  'Android manifest and resources': checkAndroid,
  'Xcode project': checkXcodeProject,
  'iOS scene life cycle': checkSceneLifeCycle,
  'iOS status bar': checkStatusBar,
  'pod deployment targets': checkPodTargets,
};

const faultsOf = (check) => {
  try {
    return check();
  } catch (error) {
    return [error.message];
  }
};

for (const [name, check] of Object.entries(checks)) {
  const faults = faultsOf(check);
  console.log(`${faults.length ? 'FAIL' : 'ok  '} ${name}`);
  faults.forEach((fault) => console.log(`     ${fault}`));
  if (faults.length) process.exitCode = 1;
}

// Fails when a dependency with native code is missing from the output of `react-native config`.
const { existsSync, readFileSync } = require('node:fs');
const { dependencies } = require('../package.json');

const config = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const nativePackageNames = Object.keys(dependencies).filter(
  name => name !== 'react-native' && existsSync(`node_modules/${name}/android`),
);

for (const platform of ['android', 'ios']) {
  if (!config.project[platform]) {
    throw new Error(`autolinking found no ${platform} project`);
  }
  const unlinkedNames = nativePackageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`not linked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
}
console.log(`${nativePackageNames.length} native packages are linked on both platforms`);

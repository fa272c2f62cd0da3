// Fails when a bundle's source map lists a module that exists only for development.
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');

const DEVELOPMENT_MODULE_PATTERN = /^(bench|dev|e2e|test)\/|^src\/.*\.test\.tsx?$/;

const sourceMapPath = process.argv[2];
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const modulePaths = sources.map(source => relative(process.cwd(), source));

// If the paths had another form, the pattern would match nothing and the check would always pass.
if (!modulePaths.includes('App.tsx')) {
  throw new Error(`${sourceMapPath} does not list App.tsx`);
}
const developmentPaths = modulePaths.filter(path => DEVELOPMENT_MODULE_PATTERN.test(path));
if (developmentPaths.length > 0) {
  throw new Error(`${sourceMapPath} lists development modules: ${developmentPaths.join(', ')}`);
}
console.log(`${sourceMapPath} lists ${modulePaths.length} modules, none for development`);

/** Fails unless the iOS and Android bundles in a directory hold the app and no development code. */
import { globSync, readFileSync } from 'node:fs';
import { exitWithMessage } from './environment';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(benchmark|dev|e2e|integration|src\/test)\/|^\/?src\/.*\.test\./;

for (const platform of ['ios', 'android']) {
  const sources = globSync(`${process.argv[2]}/_expo/static/js/${platform}/*.map`).flatMap(
    mapPath => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.some(source => /^\/?src\/App\.tsx$/.test(source))) {
    exitWithMessage(`The ${platform} source map does not list src/App.tsx.`);
  }
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none of them from dev/.`);
}

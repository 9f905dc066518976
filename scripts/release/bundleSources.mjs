const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|src\/testing|node_modules\/react-native-web)\//;

/** Lists the development-only files among a source map's `sources`. */
export function listDevelopmentSources(sourcePaths) {
  if (!sourcePaths.some((sourcePath) => /^\/?src\/App\.js$/.test(sourcePath))) {
    throw new Error('The source map does not list src/App.js, so its paths cannot be checked.');
  }
  return sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
}

/** Babel for Jest. The iOS and Android projects share its output, which halves a cold run's cost. */
const { transformSync } = require('@babel/core');
const babelJest = require('babel-jest');

const PACKAGE_OPTIONS = {
  presets: [['babel-preset-expo', { lazyImports: () => true }]],
  babelrc: false,
  configFile: false,
  inputSourceMap: false,
};
const outputsByKey = new Map();

/** Unlike babel-jest, it makes no source map, and defers each import to its first use. */
function createPackageTransformer(caller) {
  return {
    process: (source, filename) => ({
      code: transformSync(source, { ...PACKAGE_OPTIONS, filename, caller }).code,
    }),
  };
}

exports.createTransformer = ({ caller, isForPackages }) => {
  const transformer = isForPackages
    ? createPackageTransformer(caller)
    : babelJest.createTransformer({ caller });
  return {
    ...transformer,
    process(source, filename, options) {
      // EXPO_OS is the only value that the preset inlines by platform.
      const key = [source.includes('EXPO_OS') && caller.platform, filename, source].join();
      if (!outputsByKey.has(key))
        outputsByKey.set(key, transformer.process(source, filename, options));
      return outputsByKey.get(key);
    },
  };
};

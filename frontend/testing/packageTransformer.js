/**
 * Compiles the packages in node_modules for Jest, at a fraction of babel-jest's cost: it makes no
 * source map, defers each import to its first use, and shares its output between the platforms.
 */
const { transformSync } = require('@babel/core');

const presets = [['babel-preset-expo', { lazyImports: () => true }]];
const outputsByKey = new Map();

exports.createTransformer = ({ caller }) => ({
  process(source, filename) {
    // EXPO_OS is the only value that the preset inlines by platform.
    const key = source.includes('EXPO_OS') ? `${caller.platform}:${filename}` : filename;
    if (!outputsByKey.has(key)) {
      const options = { filename, caller, presets, configFile: false, inputSourceMap: false };
      outputsByKey.set(key, transformSync(source, { ...options, babelrc: false }).code);
    }
    return { code: outputsByKey.get(key) };
  },
});

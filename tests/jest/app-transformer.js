const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };

function createSwcTransformer(platform, parser) {
  return swcJest.createTransformer({
    swcrc: false,
    // An import is loaded on first use, so a test file pays only for the screens that it opens.
    module: { lazy: { patterns: ['.*'] } },
    jsc: {
      parser,
      target: 'es2022',
      transform: {
        react: { runtime: 'automatic' },
        useDefineForClassFields: false,
        optimizer: { simplify: false, globals: { vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } } },
      },
    },
  });
}

/** Compiles with SWC, which is several times faster than Babel. Only our worklets need Expo's Babel preset. */
exports.createTransformer = function createTransformer({ platform }) {
  const flow = createSwcTransformer(platform, FLOW_PARSER);
  const javaScript = createSwcTransformer(platform, { syntax: 'ecmascript', jsx: true });
  const typeScript = createSwcTransformer(platform, { syntax: 'typescript' });
  const tsx = createSwcTransformer(platform, { syntax: 'typescript', tsx: true });
  const babel = babelJest.createTransformer({
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  });

  function selectTransformer(source, path) {
    if (!path.includes('node_modules') && source.includes("from 'react-native-reanimated'")) return babel;
    if (path.endsWith('.tsx')) return tsx;
    if (path.endsWith('.ts')) return typeScript;
    return source.includes('@flow') ? flow : javaScript;
  }

  return {
    getCacheKey: (source, path, options) => selectTransformer(source, path).getCacheKey(source, path, options),
    process: (source, path, options) => selectTransformer(source, path).process(source, path, options),
  };
};

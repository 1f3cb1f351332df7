const path = require('node:path');
const { paths } = require('./tsconfig.json').compilerOptions;

const alias = Object.fromEntries(
  Object.entries(paths).map(([pattern, [target]]) => [
    path.dirname(pattern),
    path.resolve(__dirname, path.dirname(target)),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias, extensions: ['.ts', '.tsx', '.d.ts'] }],
    // zod uses `export * as`, and FormatJS uses static blocks; the preset transforms neither.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
  ],
};

// Builds the iOS and Android release bundles as the native builds do, without the native SDKs.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/bundles');
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)[/\\]/;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const require = createRequire(import.meta.url);
const HERMESC = require.resolve(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`);
const REACT_NATIVE_CLI = require.resolve('react-native/cli.js');

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function findForbiddenSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map((source) => path.relative(PROJECT_DIRECTORY, source))
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);

  const forbiddenSources = findForbiddenSources(sourceMapPath);
  if (forbiddenSources.length > 0) {
    console.error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}.`);
    process.exit(1);
  }

  runCommand(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes} MB of bytecode`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');

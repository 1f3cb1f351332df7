// Prepares the development database, then runs every development server until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import concurrently from 'concurrently';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
const LOOPBACK_HOST = '127.0.0.1';

/** A phone on the local network needs Metro and the API on the same interface. */
const PHONE_HOST = process.env.API_HOST ?? LOOPBACK_HOST;
const { API_PORT = '5050', METRO_PORT = '8081', PREVIEW_PORT = '5173' } = process.env;

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

async function checkPortIsFree(variableName, host, port) {
  try {
    const server = net.createServer().listen(Number(port), host);
    await once(server, 'listening');
    await once(server.close(), 'close');
  } catch (error) {
    exitWithError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that uses it, or set ${variableName}.`
        : `Cannot listen on ${host} with ${variableName}=${port}: ${error.code}.`,
    );
  }
}

function runPython(pythonArguments, stdio) {
  return spawnSync('poetry', ['run', 'python', ...pythonArguments], {
    cwd: SERVER_DIRECTORY,
    stdio,
  });
}

function checkServerPackages() {
  const { error, status } = runPython(['-c', 'import apiflask'], 'ignore');
  if (error) {
    exitWithError('Poetry is not on PATH. Install it, then run `poetry -C server install`.');
  }
  if (status !== 0) {
    exitWithError("The server's packages are not installed. Run `poetry -C server install`.");
  }
}

function prepareDatabase() {
  // The command prints its own error, such as an unreachable database.
  if (runPython(['-m', 'dev', 'prepare'], 'inherit').status !== 0) {
    process.exit(1);
  }
}

await checkPortIsFree('API_PORT', PHONE_HOST, API_PORT);
await checkPortIsFree('METRO_PORT', PHONE_HOST, METRO_PORT);
await checkPortIsFree('PREVIEW_PORT', LOOPBACK_HOST, PREVIEW_PORT);
checkServerPackages();
prepareDatabase();

const pythonOptions = { cwd: SERVER_DIRECTORY, env: { PYTHONUNBUFFERED: '1' } };
const { result } = concurrently(
  [
    { name: 'server', command: 'poetry run python -m dev serve', ...pythonOptions },
    { name: 'worker', command: 'poetry run python -m dev run-worker', ...pythonOptions },
    { name: 'metro', command: `react-native start --host ${PHONE_HOST} --port ${METRO_PORT}` },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mts' },
  ],
  { cwd: PROJECT_DIRECTORY, prefixColors: ['auto'] },
);
console.log(`Tomoni is starting. The preview is at http://${LOOPBACK_HOST}:${PREVIEW_PORT}/`);
result.catch(() => (process.exitCode = 1));

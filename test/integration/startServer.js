const { spawn } = require('node:child_process');
const { setTimeout: delay } = require('node:timers/promises');
const { API_URL, SERVER_PROCESS_OPTIONS, runServerCommand } = require('./environment');

const STARTUP_TIMEOUT_MS = 60_000;

function checkHealth() {
  return fetch(`${API_URL}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

module.exports = async function startServer() {
  if (await checkHealth()) {
    throw new Error(`${API_URL} is in use. Stop that server, or set TEST_PORT_BASE.`);
  }
  runServerCommand('python', '-m', 'dev', 'prepare', '--reset');
  const server = spawn('poetry', ['run', 'python', '-m', 'dev', 'serve'], {
    ...SERVER_PROCESS_OPTIONS,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  globalThis.integrationServer = server;

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await checkHealth())) {
    if (server.exitCode !== null || Date.now() > deadline) {
      server.kill();
      throw new Error(`The server did not start on ${API_URL}.`);
    }
    await delay(100);
  }
};

const { execFileSync } = require('node:child_process');
const path = require('node:path');

const port = Number(process.env.TEST_PORT_BASE || 5100) + 2;
const databaseUrl = (process.env.TEST_DATABASE_URL || 'postgresql:///tomoni_test').replace(
  /^[^?]+/,
  '$&_integration',
);

const API_URL = `http://127.0.0.1:${port}`;
const SCENARIO_COUNT = Number(process.env.SIMULATION_SCENARIO_COUNT || 25);
const SCENARIO_SEED = Number(process.env.SIMULATION_SEED || 1);

const SERVER_PROCESS_OPTIONS = {
  cwd: path.resolve(__dirname, '../../server'),
  env: { ...process.env, DATABASE_URL: databaseUrl, API_HOST: '127.0.0.1', API_PORT: `${port}` },
};

function runServerCommand(...command) {
  execFileSync('poetry', ['run', ...command], SERVER_PROCESS_OPTIONS);
}

function runSql(sql) {
  execFileSync('psql', ['--no-psqlrc', '--set=ON_ERROR_STOP=1', databaseUrl], { input: sql });
}

function dumpDatabase() {
  return execFileSync('pg_dump', ['--clean', databaseUrl], {
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
}

function restoreDatabase(dump) {
  runSql(dump);
  runServerCommand('flask', '--app', 'dev.app:create_dev_app()', 'finish-restore');
}

function resetRateLimits() {
  runSql('DELETE FROM rate_limit_counters');
}

module.exports = {
  API_URL,
  SCENARIO_COUNT,
  SCENARIO_SEED,
  SERVER_PROCESS_OPTIONS,
  dumpDatabase,
  resetRateLimits,
  restoreDatabase,
  runServerCommand,
};

import path from 'node:path';

const PORT_BASE = Number(process.env.TEST_PORT_BASE ?? 5100);

export const API_PORT = PORT_BASE;
export const PREVIEW_PORT = PORT_BASE + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql:///tomoni_test');
databaseUrl.pathname += '_e2e';

export const DATABASE_URL = databaseUrl.href;

// environment.js is JavaScript because the app's TypeScript project has no Node types.
export const API_URL: string;
export const SCENARIO_COUNT: number;
export const SCENARIO_SEED: number;
export function dumpDatabase(): string;
/** Follows the operator's procedure, which starts a new epoch. */
export function restoreDatabase(dump: string): void;
export function resetRateLimits(): void;

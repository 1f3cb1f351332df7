/**
 * The server that release builds use: its `PUBLIC_URL`, with no trailing slash. Set it before a
 * release. The type requires HTTPS.
 */
export const API_URL: `https://${string}` = 'https://api.tomoni.example';

const { once } = require('node:events');

module.exports = async function stopServer() {
  const server = globalThis.integrationServer;
  if (server.kill()) {
    await once(server, 'exit');
  }
};

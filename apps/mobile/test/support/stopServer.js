const { once } = require('node:events');

module.exports = async function stopServer() {
  const server = globalThis.componentTestServer;
  if (!server.connected) return;
  server.disconnect();
  await once(server, 'exit');
};

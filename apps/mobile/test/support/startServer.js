const { fork } = require('node:child_process');

/** The real server on an in-memory database, in a process of its own. It ends when Jest lets go of it. */
module.exports = async function startServer() {
  const server = fork(require.resolve('./serve.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.componentTestServer = server;
  process.env.EXPO_PUBLIC_SERVER_URL = await new Promise((resolve, reject) => {
    server
      .once('message', resolve)
      .once('exit', (code) => reject(new Error(`The server ended with code ${code}.`)));
  });
};

import { startTestServer } from '../../../server/test/support/server.ts';

const server = await startTestServer();
process.on('disconnect', () => server.close().finally(() => process.exit()));
process.send!(server.url);

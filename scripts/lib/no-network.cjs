// Preloaded into Expo's CLI. It probes a public address to find the LAN unless it sees no network interface.
require('node:os').networkInterfaces = () => ({});
require('node:module').syncBuiltinESMExports();

const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.serverProcess.stdin.end();
  await once(globalThis.serverProcess, 'exit');
};

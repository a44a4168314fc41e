const { spawn } = require('node:child_process');
const path = require('node:path');
const { createInterface } = require('node:readline');

/** Starts the real API, a worker and mail servers. server.ts reads their addresses. */
module.exports = async function startServer({ rootDir }) {
  const serverProcess = spawn('poetry', ['run', 'python', '-m', 'dev.sandbox_server'], {
    cwd: path.join(rootDir, '../api'),
    env: { ...process.env, DEV_SPEECH: 'fixed' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  globalThis.serverProcess = serverProcess;

  for await (const line of createInterface(serverProcess.stdout)) {
    process.env.TEST_SERVER = line;
    return;
  }
  throw new Error('dev.sandbox_server exited before it printed its addresses');
};

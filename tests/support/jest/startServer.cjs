const { fork } = require('node:child_process');

/** The server does not load under the React Native preset, so one child process serves every test. */
module.exports = async function startServer() {
  const serverProcess = fork(require.resolve('./serverProcess.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', exitCode =>
      reject(new Error(`The test server exited with status ${exitCode}`))
    );
  });
};

const { fork } = require('node:child_process');
const { compileNativeStyles } = require('./compileNativeStyles');

/** Resolves the host's URL. The host stops its servers and exits when Jest does. */
function startTestServerHost() {
  const host = fork(require.resolve('../app/testServerHost.ts'), { execArgv: ['--import', 'tsx'] });
  return new Promise((resolve, reject) => {
    host.once('exit', code => reject(new Error(`testServerHost.ts exited with code ${code}`)));
    host.once('message', url => {
      host.unref();
      host.channel.unref();
      resolve(url);
    });
  });
}

module.exports = async function setUpAppTests() {
  [process.env.TEST_SERVER_HOST_URL] = await Promise.all([
    startTestServerHost(),
    compileNativeStyles('android'),
    compileNativeStyles('ios'),
  ]);
};

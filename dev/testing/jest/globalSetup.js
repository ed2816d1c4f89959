const { compileNativeStyles } = require('./compileNativeStyles');

module.exports = async function setUpAppTests() {
  await Promise.all([compileNativeStyles('android'), compileNativeStyles('ios')]);
};

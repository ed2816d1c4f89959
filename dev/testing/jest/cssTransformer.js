// setUpPlatform.js registers the compiled styles, so importing global.css has nothing left to do.
module.exports = { process: () => ({ code: '' }) };

module.exports = async function tearDownAppTests() {};

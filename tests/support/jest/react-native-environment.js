const { testEnvironment } = require("@react-native/jest-preset");
const { withNodeModules } = require("./with-node-modules");

module.exports = withNodeModules(require(testEnvironment));

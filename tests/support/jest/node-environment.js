const { TestEnvironment } = require("jest-environment-node");
const { withNodeModules } = require("./with-node-modules");

module.exports = withNodeModules(TestEnvironment);

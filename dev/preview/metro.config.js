const { createMetroConfig } = require("../../config/metro");
const { handlePrintRequest } = require("./print-endpoint");

const config = createMetroConfig(__dirname);

config.resolver.assetExts.push("wasm");
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  request.url === "/print" ? handlePrintRequest(request, response) : middleware(request, response, next);

module.exports = config;

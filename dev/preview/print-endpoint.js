const { json } = require("node:stream/consumers");
const { createChromiumPrinter } = require("../node/chromium");

const printer = createChromiumPrinter();
/** Several browser profiles may share this server, so their requests are printed in turn. */
let lastPrint = Promise.resolve();

/**
 * Prints the JSON body `{ html, pageSize }` and responds with the PDF. Only the preview's own pages may call it.
 *
 * @param {import("node:http").IncomingMessage} request
 * @param {import("node:http").ServerResponse} response
 * @returns {Promise<void>}
 */
async function handlePrintRequest(request, response) {
  if (request.method !== "POST" || request.headers["sec-fetch-site"] !== "same-origin") {
    response.writeHead(403).end("Expected a same-origin POST request");
    return;
  }
  try {
    const { html, pageSize } = await json(request);
    const print = lastPrint.then(() => printer.printHtml(html, pageSize));
    lastPrint = print.catch(() => undefined);
    const pdf = await print;
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}

module.exports = { handlePrintRequest };

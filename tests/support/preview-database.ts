/** Makes the preview's SQL statements that contain `sqlText` throw, or with mode "hang" never settle. */
export function interceptStatements(page, sqlText, mode = "throw") {
  // The preview's SQLite runs in a worker.
  return page.evaluate(
    (options) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message, ...rest) {
        if (!String(message?.data?.source).includes(options.sqlText)) {
          postMessage.call(this, message, ...rest);
        } else if (options.mode === "throw") {
          throw new Error("database or disk is full");
        }
      };
    },
    { sqlText, mode },
  );
}

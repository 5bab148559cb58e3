import { runCleanups } from "../cleanup";

// These are the real packages, loaded by the test environment.
for (const [name, mockLoadModule] of Object.entries(globalThis.hostModules)) {
  jest.doMock(name, mockLoadModule);
}

const consoleMessages = [];

for (const level of ["error", "warn"]) {
  console[level] = (...values) => consoleMessages.push(values.join(" "));
}

afterEach(async () => {
  await runCleanups("test");
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.splice(0).join("\n")}`);
  }
});

afterAll(() => runCleanups("file"));

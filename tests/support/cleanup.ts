const cleanups = { test: [], file: [] };

/** Cleanups run in reverse order, after the current test or after the whole file. */
export function addCleanup(scope, cleanup) {
  cleanups[scope].push(cleanup);
}

export async function runCleanups(scope) {
  for (const cleanup of cleanups[scope].splice(0).reverse()) {
    await cleanup();
  }
}

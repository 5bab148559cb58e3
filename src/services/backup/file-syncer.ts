import type { FileStore } from "@/device/file-store";

const MAX_RUNNING_SYNC_COUNT = 2;

interface FileSyncer {
  /** Resolves once the sync has started. Rejects when an earlier sync has failed. */
  startSync(uri: string): Promise<void>;
  waitForSyncs(): Promise<void>;
}

/** Flushes finished files to storage in the background, while the caller writes the next ones. */
export function createFileSyncer(files: FileStore): FileSyncer {
  const runningSyncs: Promise<void>[] = [];
  return {
    async startSync(uri) {
      if (runningSyncs.length >= MAX_RUNNING_SYNC_COUNT) {
        await runningSyncs.shift();
      }
      const sync = files.syncFile(uri);
      // A rejection surfaces where the sync is awaited, which an aborted caller never reaches.
      sync.catch(() => undefined);
      runningSyncs.push(sync);
    },
    async waitForSyncs() {
      await Promise.all(runningSyncs);
    },
  };
}

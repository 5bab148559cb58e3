import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { HeadlessDeviceServices } from "@/device/device-services";
import type { SqliteConnection } from "@/device/sqlite-driver";
import { createFakeBilling, type FakeBilling } from "../billing.fake";
import { createChromiumPrinter } from "./chromium";
import { nodeCrypto } from "./crypto";
import { createNodeFileStore } from "./file-store";
import { loadNodeSkia, nodeFontLoader } from "./graphics";
import { createNodeImageResizer } from "./image-resizer";
import { nodeSqliteDriver } from "./sqlite-driver";
import { createScriptedServices, createSystemScript, type SystemScript } from "./system-script";

export interface NodeDevice extends HeadlessDeviceServices {
  billing: FakeBilling;
  script: SystemScript;
  /** The temporary directory that holds the document and cache directories. */
  rootPath: string;
  deleteKey(): void;
  /** Closes every database connection, as the end of the app's process does. */
  closeConnections(): Promise<void>;
  /** Also deletes `rootPath`. */
  dispose(): Promise<void>;
}

/** Shared by all devices of a process, because starting Chromium is slow. */
export const chromiumPrinter = createChromiumPrinter();

/** Creates a phone without app data, in a new temporary directory. Its store account owns the unlock. */
export async function createNodeDevice(): Promise<NodeDevice> {
  const rootPath = await mkdtemp(join(tmpdir(), "jobseal-"));
  const files = createNodeFileStore(rootPath);
  const script = createSystemScript();
  const connections: SqliteConnection[] = [];
  let storedKey: string | null = null;

  async function closeConnections(): Promise<void> {
    await Promise.all(connections.splice(0).map((connection) => connection.close()));
  }

  return {
    ...createScriptedServices(files, script),
    files,
    script,
    rootPath,
    crypto: nodeCrypto,
    imageResizer: createNodeImageResizer(files),
    skia: await loadNodeSkia(),
    fonts: nodeFontLoader,
    billing: createFakeBilling("owned"),
    sqlite: {
      async openConnection(directoryUri, fileName) {
        const connection = await nodeSqliteDriver.openConnection(directoryUri, fileName);
        connections.push(connection);
        return connection;
      },
    },
    keyStore: {
      getKey: async () => storedKey,
      setKey: async (key) => void (storedKey = key),
    },
    printer: {
      async printHtml(html, pageSize) {
        const uri = `${files.cacheDirectory}/${randomUUID()}.pdf`;
        await files.createDirectory(files.cacheDirectory);
        await files.writeBytes(uri, await chromiumPrinter.printHtml(html, pageSize));
        return uri;
      },
    },
    deleteKey: () => void (storedKey = null),
    closeConnections,
    async dispose() {
      await closeConnections();
      await rm(rootPath, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

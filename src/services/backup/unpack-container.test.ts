import { fillEveryTable } from "@tests/support/backup-data";
import {
  createBackupBytes,
  decodeContent,
  decryptFrames,
  encodeContent,
  encryptFrames,
  listDataDirectories,
  openBytes,
  restoreBytes,
  splitFrames,
} from "@tests/support/containers";
import { createTestContext } from "@tests/support/test-context";

let validBytes;

beforeAll(async () => {
  const source = await createTestContext();
  await fillEveryTable(source);
  validBytes = encryptFrames(decryptFrames(await createBackupBytes(source)));
});

function replaceBytes(offset, values) {
  const bytes = Buffer.from(validBytes);
  bytes.set(values, offset);
  return bytes;
}

function flipByte(offset) {
  return replaceBytes(offset, [validBytes[offset] ^ 1]);
}

function editFrames(edit) {
  const { header, frames } = splitFrames(validBytes);
  edit(frames);
  return Buffer.concat([header, ...frames]);
}

async function editContent(edit) {
  const content = await decodeContent(validBytes);
  edit(content);
  return encodeContent(content);
}

async function expectRefusal(bytes, messageKey) {
  const context = await createTestContext();
  await expect(restoreBytes(context, bytes)).rejects.toMatchObject({ messageKey: `backup:errors.${messageKey}` });
  expect(await listDataDirectories(context.device)).toEqual(["data-1"]);
}

test("a file from an independent encoder, with deflated records and children first, is restored", async () => {
  const bytes = await editContent((content) => {
    content.tables = Object.fromEntries(Object.entries(content.tables).reverse());
  });

  const { context } = await restoreBytes(await createTestContext(), bytes);

  expect(await context.database.getAll("SELECT id FROM photos")).toHaveLength(2);
});

test("a wrong password is refused", async () => {
  const { device } = await createTestContext();

  await expect(openBytes(device, validBytes, "site2025!")).rejects.toThrow("errors.damaged");
});

test.each([
  ["an empty file", () => Buffer.alloc(0), "notJobseal"],
  ["other magic bytes", () => flipByte(0), "notJobseal"],
  ["format version 2", () => replaceBytes(7, [2]), "tooNew"],
  ["schema version 99", () => encryptFrames([Buffer.from('{"schemaVersion":99}')]), "tooNew"],
])("%s gets its own message", async (_description, createBytes, messageKey) => {
  await expectRefusal(createBytes(), messageKey);
});

test.each([
  ["an iteration count of 0", () => replaceBytes(8, [0, 0, 0, 0])],
  ["an iteration count above 10,000,000", () => replaceBytes(8, [255, 255, 255, 255])],
  ["a flipped salt byte", () => flipByte(20)],
  ["a frame length above 8 MiB", () => replaceBytes(28, [255, 255, 255, 255])],
  ["a flipped length byte", () => flipByte(31)],
  ["a flipped manifest byte", () => flipByte(40)],
  ["a flipped record byte", () => flipByte(2000)],
  ["a flipped file byte", () => flipByte(validBytes.length - 20)],
  ["a flipped tag byte", () => flipByte(validBytes.length - 1)],
  ["a truncated header", () => validBytes.subarray(0, 20)],
  ["no frame", () => validBytes.subarray(0, 28)],
  ["a truncated last frame", () => validBytes.subarray(0, -1)],
  ["a missing last frame", () => editFrames((frames) => frames.pop())],
  ["a missing last file", () => editFrames((frames) => frames.splice(-2))],
  ["swapped frames", () => editFrames((frames) => frames.splice(1, 2, frames[2], frames[1]))],
  ["a trailing byte", () => Buffer.concat([validBytes, Buffer.of(0)])],
  ["a trailing valid frame", () => encryptFrames([...decryptFrames(validBytes), Buffer.of(0)])],
  ["a file frame of the wrong length", () => encryptFrames([...decryptFrames(validBytes).slice(0, -1), Buffer.of(0)])],
])("a file with %s is damaged", async (_description, createBytes) => {
  await expectRefusal(createBytes(), "damaged");
});

test.each(["../outside.jpg", "photos/../../outside.jpg", "/photos/a.jpg", "photos/a.js", "jobseal.db", "committed"])(
  "the path %s is refused",
  async (path) => {
    const bytes = await editContent(({ tables, files }) => {
      files.find((file) => file.path === tables.photos[0].filePath).path = path;
      tables.photos[0].filePath = path;
    });

    await expectRefusal(bytes, "damaged");
  },
);

test.each([
  ["an entitlement table", ({ tables }) => (tables.entitlement = [{ id: 1, basicUnlocked: 1, checkedAt: null }])],
  ["an unknown column", ({ tables }) => (tables.jobs[0].price = 1)],
  ["a missing column", ({ tables }) => delete tables.jobs[0].title],
  ["an invalid date", ({ tables }) => (tables.jobs[0].updatedAt = "soon")],
  ["invalid markup", ({ tables }) => (tables.photos[0].markup = '[{"type":"script"}]')],
  ["a repeated id", ({ tables }) => tables.materials.push(tables.materials[0])],
  ["a row without its parent", ({ tables }) => (tables.materials[0].jobId = "unknown")],
  ["no settings row", ({ tables }) => delete tables.settings],
  ["a scheduled deletion of the database", ({ tables }) => (tables.pending_file_deletions[0].path = "jobseal.db")],
  [
    "a pending report that names an outside file",
    ({ tables: { pending_reports: rows } }) => (rows[0].content = rows[0].content.replace("photos/", "../")),
  ],
  ["a file without a row", ({ files }) => files.push({ path: "../outside.jpg", bytes: Buffer.of(1) })],
  ["a repeated file", ({ files }) => files.push(files[0])],
  ["wrong row counts", ({ manifest }) => (manifest.rowCounts = { jobs: 500 })],
  ["a wrong fileByteLength", ({ manifest }) => (manifest.fileByteLength = 1)],
  ["a record frame that unzips past 8 MiB", ({ tables }) => (tables.photos[0].note = "x".repeat(8 * 1024 * 1024))],
])("authentic content with %s is damaged", async (_description, edit) => {
  await expectRefusal(await editContent(edit), "damaged");
});

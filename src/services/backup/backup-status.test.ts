import { updateJob } from "@/db/jobs";
import { createSmallPhoto, createSmallReport } from "@tests/support/backup-data";
import { createTestCustomer, createTestJob } from "@tests/support/fixtures";
import { createTestContext } from "@tests/support/test-context";
import { confirmBackupSaved, dismissBackupReminder, getBackupReminder, getBackupStatus } from "./backup-status";

const getDay = (day) => new Date(Date.UTC(2027, 0, day));
const getInstant = (day) => getDay(day).toISOString();

async function createJobContext({ createdDay, updatedDay = createdDay }) {
  const context = await createTestContext();
  const job = {
    ...(await createTestJob(context)),
    createdAt: getInstant(createdDay),
    updatedAt: getInstant(updatedDay),
  };
  await context.database.runTransaction((transaction) => updateJob(transaction, job));
  return { context, job };
}

async function createReportContext() {
  const context = await createTestContext();
  await createSmallReport(context, null, { finalisedAt: getInstant(1) });
  return context;
}

test("an empty install has no reminder", async () => {
  expect(await getBackupReminder(await createTestContext(), getDay(100))).toBeNull();
});

test.each([
  [15, null],
  [16, "oldWork"],
])("on day %s a job of day 1 gives the reminder %s", async (day, expectedReason) => {
  const { context } = await createJobContext({ createdDay: 1 });

  expect(await getBackupReminder(context, getDay(day))).toBe(expectedReason);
});

test("editing an old job does not postpone the reminder", async () => {
  const { context } = await createJobContext({ createdDay: 1, updatedDay: 20 });

  expect(await getBackupReminder(context, getDay(20))).toBe("oldWork");
});

test("an old photo that no backup holds counts in a recently edited job", async () => {
  const { context, job } = await createJobContext({ createdDay: 1, updatedDay: 20 });
  await confirmBackupSaved(context, getInstant(2));
  await createSmallPhoto(context, job.id, { addedAt: getInstant(3) });

  expect(await getBackupReminder(context, getDay(20))).toBe("oldWork");
});

test("customers count as work", async () => {
  const context = await createTestContext();
  await createTestCustomer(context, { createdAt: getInstant(1), updatedAt: getInstant(1) });

  expect(await getBackupReminder(context, getDay(20))).toBe("oldWork");
});

test("work that a backup holds has no reminder", async () => {
  const { context } = await createJobContext({ createdDay: 1 });

  await confirmBackupSaved(context, getInstant(2));

  expect(await getBackupReminder(context, getDay(100))).toBeNull();
});

test.each([
  [34, null],
  [35, "oldWork"],
])("on day %s a dismissal of day 20 gives the reminder %s", async (day, expectedReason) => {
  const { context } = await createJobContext({ createdDay: 1 });

  await dismissBackupReminder(context, getDay(20));

  expect(await getBackupReminder(context, getDay(day))).toBe(expectedReason);
});

test("the first report gives a reminder at once", async () => {
  expect(await getBackupReminder(await createReportContext(), getDay(1))).toBe("firstReport");
});

test("a second report does not repeat a dismissed reminder", async () => {
  const context = await createReportContext();
  await dismissBackupReminder(context, getDay(2));

  await createSmallReport(context, null, { finalisedAt: getInstant(3) });

  expect(await getBackupReminder(context, getDay(3))).toBeNull();
});

test.each([
  [2, true],
  [4, false],
])("after a backup of day %s, hasNewerWork is %s for an edit of day 3", async (day, hasNewerWork) => {
  const { context } = await createJobContext({ createdDay: 1, updatedDay: 3 });

  await confirmBackupSaved(context, getInstant(day));

  expect(await getBackupStatus(context)).toEqual({ lastBackupAt: getInstant(day), hasNewerWork });
});

test.each([
  ["a signature", "INSERT INTO pending_reports VALUES (?, '{}', 0, 'signatures/a.png', ?)"],
  ["a draft", "INSERT INTO drafts VALUES (?, '{}', ?)"],
])("%s after the backup is newer work", async (_, sql) => {
  const { context, job } = await createJobContext({ createdDay: 1 });
  await confirmBackupSaved(context, getInstant(2));

  await context.database.runTransaction((transaction) => transaction.run(sql, [job.id, getInstant(3)]));

  expect(await getBackupStatus(context)).toMatchObject({ hasNewerWork: true });
});

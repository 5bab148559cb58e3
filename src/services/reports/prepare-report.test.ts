import { updateJob } from "@/db/jobs";
import { getAcceptanceWording, reportContentSchema } from "@/domain/report/report-content";
import { listSectionPhotos } from "@/domain/report/report-files";
import { getErrorMessage } from "@/i18n/i18n";
import { createTestCustomer, createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { prepareTestReport, setJobSections } from "@tests/support/report-fixtures";
import { createTestContext } from "@tests/support/test-context";

let context;
let job;

beforeEach(async () => {
  context = await createTestContext();
  job = await createTestJob(context, { kind: "worksheet" });
});

async function prepareContent(options) {
  return (await prepareTestReport(context, job.id, options)).content;
}

async function createPair() {
  const before = await createTestPhoto(context, job.id, { pairId: "pair", pairRole: "before", note: "before" });
  const after = await createTestPhoto(context, job.id, { pairId: "pair", pairRole: "after", note: "after" });
  return { before, after };
}

async function fillJob() {
  await createPair();
  const defectPhoto = await createTestPhoto(context, job.id, { note: "defect" });
  await createTestPhoto(context, job.id, { note: "single" });
  await setJobSections(context, job.id, {
    workItems: [{ description: "Fit boiler", done: true }],
    defects: [{ photoIds: [defectPhoto.id] }],
    checklistItems: [{ label: "Gas test", checked: false }],
    timeEntries: [
      { date: "2027-01-08", minutes: 210, note: null },
      { date: "2027-01-09", minutes: 1440, note: null },
    ],
    materials: [{ name: "Pipe", quantity: 6.5, unit: "m" }],
  });
}

const listHeadings = (content) => content.sections.map((section) => section.heading);
const listPhotos = (content) => listSectionPhotos(content.sections).map((photo) => `${photo.label}: ${photo.note}`);

describe("sections", () => {
  test.each([
    ["photo", ["Before and after", "Photos"]],
    ["defects", ["Defects"]],
    ["work", ["Work items", "Checklist", "Time", "Materials", "Photos"]],
    ["handover", ["Before and after", "Work items", "Defects", "Checklist", "Time", "Materials", "Photos"]],
  ])("a %s report has its default sections", async (type, expectedHeadings) => {
    await fillJob();

    expect(listHeadings(await prepareContent({ type }))).toEqual(expectedHeadings);
  });

  test("empty sections are left out, and the closing note comes last", async () => {
    await createTestPhoto(context, job.id);

    expect(listHeadings(await prepareContent({ closingNote: "Keys returned" }))).toEqual(["Photos", "Closing note"]);
  });

  test("an empty report is refused with what to add", async () => {
    await createTestPhoto(context, job.id);

    const error = await prepareContent({ type: "defects" }).catch((reason) => reason);

    expect(getErrorMessage(error, "en")).toContain("Add a defect to the job");
  });

  test("tiles count only included sections", async () => {
    await fillJob();

    const { tiles } = await prepareContent({ sections: ["defects", "time"] });

    expect(tiles.map(({ value, label }) => `${value} ${label}`)).toEqual(["1 Open defect", "27:30 Hours", "1 Photo"]);
  });

  test("a report with photos only has no tiles", async () => {
    await createTestPhoto(context, job.id);

    expect((await prepareContent()).tiles).toEqual([]);
  });

  test("an unticked row says so", async () => {
    await fillJob();

    const { sections } = await prepareContent({ sections: ["checklist"] });

    expect(sections[0].rows).toEqual([{ text: "Gas test", isDone: false, value: "Not done" }]);
  });

  test("defects are sorted open first, then by severity", async () => {
    const defects = [{ severity: "high", resolved: true }, { severity: "low" }, { severity: "high" }];
    await setJobSections(context, job.id, { defects });

    const { sections } = await prepareContent();

    expect(sections[0].defects.map((defect) => defect.defectNumber)).toEqual([3, 2, 1]);
  });

  test("dates and decimals follow the document language", async () => {
    await fillJob();

    const { sections } = await prepareContent({ docLang: "de", sections: ["time", "materials"] });

    expect([sections[0].rows[0].date, sections[1].rows[0].value]).toEqual(["8. Jan. 2027", "6,5 m"]);
  });
});

test("a French deadline on the first of a month is an ordinal", async () => {
  await setJobSections(context, job.id, { defects: [{ dueDate: "2027-02-01" }, { dueDate: "2027-02-02" }] });

  const { sections } = await prepareContent({ docLang: "fr" });

  expect(sections[0].defects.flatMap((defect) => defect.details)).toEqual([
    "À corriger pour le 1er février 2027",
    "À corriger pour le 2 février 2027",
  ]);
});

describe("photos", () => {
  test("each is printed once, numbered in print order", async () => {
    await fillJob();

    expect(listPhotos(await prepareContent())).toEqual([
      "Photo 1: before",
      "Photo 2: after",
      "Photo 3: defect",
      "Photo 4: single",
    ]);
  });

  test("a paired photo of a defect is printed again under the same number", async () => {
    const { after } = await createPair();
    await setJobSections(context, job.id, { defects: [{ photoIds: [after.id, "deleted"] }] });

    expect(listPhotos(await prepareContent())).toEqual(["Photo 1: before", "Photo 2: after", "Photo 2: after"]);
  });

  test("one selected photo of a pair is an ordinary photo", async () => {
    const { before } = await createPair();

    const content = await prepareContent({ excludedPhotoIds: [before.id] });

    expect([listHeadings(content), listPhotos(content)]).toEqual([["Photos"], ["Photo 1: after"]]);
  });

  test("a photo without a capture time shows when it was added", async () => {
    await createTestPhoto(context, job.id, { takenAt: null });

    const { sections } = await prepareContent();

    expect(sections[0].photos[0].time).toMatch(/^Added 10 Jan 2027/);
  });
});

describe("acceptance", () => {
  const getStatus = (content, remarks) => getAcceptanceWording(content.acceptance, remarks).status;

  test("open defects and unfinished work are reservations even when their sections are excluded", async () => {
    await setJobSections(context, job.id, {
      workItems: [
        { description: "Fit boiler", done: true },
        { description: "Box in {{number}} pipes", done: false },
      ],
      defects: [{ location: "Kitchen", dueDate: "2027-01-24" }, { resolved: true }],
    });

    const content = await prepareContent({ sections: [], closingNote: "Keys returned" });

    expect(content.acceptance.reservations).toEqual([
      "Kitchen – Cracked plaster. Fix by 24 January 2027. (Defect\u00A01)",
      "Outstanding work: Box in {{number}} pipes.",
    ]);
  });

  test("a defect that is not part of the work is noted apart", async () => {
    await setJobSections(context, job.id, { defects: [{ isOutOfScope: true }] });

    const { acceptance } = await prepareContent();

    expect(acceptance).toMatchObject({ reservations: [], notedDefects: ["Cracked plaster. (Defect\u00A01)"] });
  });

  test.each([
    [[{ resolved: true }], " ", "Accepted without reservations"],
    [[{ resolved: true }], "Scratch on the door", "Accepted with reservations or remarks"],
    [[{ isOutOfScope: true }], "", "Accepted"],
    [[{}], "", "Accepted with reservations"],
    [[{}], "Scratch on the door", "Accepted with reservations"],
  ])("with defects %j and remarks %j the status is %j", async (defects, remarks, expectedStatus) => {
    await setJobSections(context, job.id, { defects });

    expect(getStatus(await prepareContent(), remarks)).toBe(expectedStatus);
  });

  test.each(["photo", "defects", "work"])("a signature on a %s report does not accept the work", async (type) => {
    await fillJob();

    const { acceptance } = await prepareContent({ type });

    expect(getAcceptanceWording(acceptance, "").statement).toContain("not an acceptance of the work");
  });

  test("the customer's contact person is the suggested signer", async () => {
    const customer = await createTestCustomer(context, { contactPerson: "Alex Morgan" });
    await context.database.runTransaction((transaction) => updateJob(transaction, { ...job, customerId: customer.id }));

    const { acceptance } = await prepareContent({ closingNote: "Keys returned" });

    expect(acceptance.suggestedSignerName).toBe("Alex Morgan");
  });
});

test("the report number is the date and four random characters", async () => {
  const { reportNumber } = await prepareContent({ closingNote: "Keys returned" });

  expect(reportNumber).toMatch(/^\d{6}-[2-9A-Z]{4}$/);
});

test("content passes through JSON and its schema unchanged", async () => {
  await fillJob();
  const content = await prepareContent();

  expect(reportContentSchema.parse(JSON.parse(JSON.stringify(content)))).toStrictEqual(content);
});

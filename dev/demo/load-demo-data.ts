import { updateCompany } from "@/db/company";
import { insertCustomers } from "@/db/customers";
import { replaceJobSections } from "@/db/job-sections";
import { updateJob } from "@/db/jobs";
import { cancelFileDeletions } from "@/db/pending-file-deletions";
import { insertPhotos } from "@/db/photos";
import { updateSettings } from "@/db/settings";
import type { HeadlessDeviceServices } from "@/device/device-services";
import type { MarkupShape } from "@/domain/markup";
import { createId } from "@/services/create-id";
import { createJob } from "@/services/jobs/create-job";
import { startApp } from "@/services/storage/start-app";
import { stageFile } from "@/services/storage/stored-files";
import { fetchDemoPhoto, type DemoPhotoName } from "./demo-photos";

const GAUGE_MARKUP: MarkupShape[] = [
  { type: "circle", color: "yellow", start: { x: 0.2, y: 0.04 }, end: { x: 0.51, y: 0.45 } },
  { type: "arrow", color: "red", start: { x: 0.18, y: 0.8 }, end: { x: 0.26, y: 0.47 } },
  { type: "text", color: "red", position: { x: 0.05, y: 0.83 }, text: "1.4 bar when cold" },
];

export async function loadDemoData(device: HeadlessDeviceServices): Promise<void> {
  const result = await startApp(device);
  if (result.status !== "ready") {
    return;
  }
  const { context } = result;
  const now = new Date().toISOString();
  const customerId = createId(device);
  await context.database.runTransaction(async (transaction) => {
    await updateSettings(transaction, { isCompanyPromptDismissed: true });
    await updateCompany(transaction, {
      name: "Northgate Heating Ltd",
      addressLines: ["Unit 4, Foundry Yard", "Bristol BS2 0XX"],
      phone: "0117 496 0100",
      email: "office@northgate.example",
    });
    await insertCustomers(transaction, [
      {
        id: customerId,
        name: "Harbour Lettings",
        contactPerson: "Alex Morgan",
        phone: "0117 496 0233",
        email: "alex@harbour.example",
        address: "8 Quay Street, Bristol",
        externalRef: null,
        createdAt: now,
        updatedAt: now,
      },
    ]);
  });
  const jobs: [string, DemoPhotoName[]][] = [
    ["Bathroom refit", ["tiles-before", "tiles-after"]],
    ["Boiler swap", ["boiler-before", "boiler-after", "pipework", "radiator", "wall-crack", "consumer-unit"]],
  ];
  for (const [title, photoNames] of jobs) {
    const isWorksheet = title === "Boiler swap";
    const job = await createJob(context, {
      title,
      kind: isWorksheet ? "worksheet" : "quick",
      customerId,
      siteAddress: "14 Mill Lane, Bristol",
    });
    const pairId = createId(device);
    const photoIds: string[] = [];
    for (const [sortOrder, name] of photoNames.entries()) {
      const bytes = await fetchDemoPhoto(name);
      const { width, height } = await createImageBitmap(new Blob([bytes as BlobPart]));
      const filePath = await stageFile(context, { directory: "photos", extension: "jpg" }, (uri) =>
        device.files.writeBytes(uri, bytes),
      );
      const sha256 = await device.crypto.hashBytes(bytes);
      const id = createId(device);
      photoIds.push(id);
      await context.database.runTransaction(async (transaction) => {
        await insertPhotos(transaction, [
          {
            id,
            jobId: job.id,
            filePath,
            width,
            height,
            sha256,
            takenAt: now,
            addedAt: now,
            sortOrder,
            note: name === "pipework" ? "System refilled and pressure tested." : null,
            markup: name === "pipework" ? GAUGE_MARKUP : [],
            pairId: sortOrder < 2 ? pairId : null,
            pairRole: (["before", "after"] as const)[sortOrder] ?? null,
          },
        ]);
        await cancelFileDeletions(transaction, [filePath]);
      });
    }
    if (isWorksheet) {
      await context.database.runTransaction(async (transaction) => {
        await updateJob(transaction, { ...job, nextDefectNumber: 2 });
        await replaceJobSections(transaction, job.id, {
          workItems: ["Remove old boiler", "Fit 30 kW combi and flue", "Flush and balance radiators"].map(
            (description) => ({ id: createId(device), description, done: true }),
          ),
          defects: [
            {
              id: createId(device),
              defectNumber: 1,
              description: "Cracked plaster by the flue. To be filled and painted once dry.",
              severity: "medium",
              photoIds: photoIds.slice(4, 5),
              resolved: false,
              location: "Kitchen",
              dueDate: "2027-01-24",
              isOutOfScope: false,
            },
          ],
          checklistItems: ["Gas tightness test", "Flue gas analysis"].map((label) => ({
            id: createId(device),
            label,
            checked: true,
          })),
          timeEntries: [{ id: createId(device), date: "2027-01-08", minutes: 210, note: "Strip out" }],
          materials: [{ id: createId(device), name: "Copper pipe, 22 mm", quantity: 6.5, unit: "m" }],
        });
      });
    }
  }
  await context.database.close();
}

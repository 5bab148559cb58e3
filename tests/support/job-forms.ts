import { saveJob } from "@/services/jobs/save-job";
import { createTestJob } from "./fixtures";

export const WORK_ITEM = { id: "work-1", description: "Remove old boiler", done: true };
export const CHECKLIST_ITEM = { id: "check-1", label: "Gas tightness test", checked: true };
export const TIME_ENTRY = { id: "time-1", date: "2027-01-08", minutes: 210, note: "Strip out" };
export const MATERIAL = { id: "material-1", name: "Copper pipe, 22 mm", quantity: 6.5, unit: "m" };
export const DEFECT = {
  id: "defect-1",
  defectNumber: 1,
  description: "Cracked plaster",
  severity: "medium",
  photoIds: [],
  resolved: false,
  location: "Kitchen",
  dueDate: "2027-01-24",
  isOutOfScope: false,
};

export const FULL_SECTIONS = {
  workItems: [WORK_ITEM],
  defects: [DEFECT],
  checklistItems: [CHECKLIST_ITEM],
  timeEntries: [TIME_ENTRY],
  materials: [MATERIAL],
};

/** Creates the worksheet "Boiler swap" with `sections` saved. */
export async function createTestWorksheet(context, sections = {}, fields = {}) {
  const job = await createTestJob(context, { kind: "worksheet", ...fields });
  await saveJob(context, job.id, { sections });
  return job;
}

import { getLatestDraft } from "@/db/drafts";
import { getJobSections } from "@/db/job-sections";
import { getJob } from "@/db/jobs";
import { FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestJob } from "@tests/support/fixtures";
import { createTestWorksheet, DEFECT, FULL_SECTIONS, MATERIAL, TIME_ENTRY } from "@tests/support/job-forms";
import { createTestContext } from "@tests/support/test-context";
import { loadJobForm, saveDraft } from "./drafts";
import { saveJob, saveJobForm } from "./save-job";

test("every section reads back as it was saved", async () => {
  const context = await createTestContext();
  const job = await createTestJob(context);

  await saveJob(context, job.id, { sections: FULL_SECTIONS });

  expect(await getJobSections(context.database, job.id)).toEqual(FULL_SECTIONS);
});

test("the defect counter moves past the saved defects", async () => {
  const context = await createTestContext();
  const job = await createTestJob(context);

  await saveJob(context, job.id, { sections: { defects: [{ ...DEFECT, defectNumber: 7 }] } });

  expect(await getJob(context.database, job.id)).toMatchObject({ nextDefectNumber: 8 });
});

test.each([
  ["editor:errors.title", { details: { title: " " } }],
  ["editor:errors.dates", { details: { startAt: "2027-01-10T08:00:00Z", endAt: "2027-01-08T08:00:00Z" } }],
  ["editor:errors.duration", { sections: { timeEntries: [{ ...TIME_ENTRY, minutes: 1441 }] } }],
  ["editor:errors.quantity", { sections: { materials: [{ ...MATERIAL, quantity: 0 }] } }],
])("invalid input is refused with %s", async (messageKey, changes) => {
  const context = await createTestContext();
  const job = await createTestJob(context);

  await expect(saveJob(context, job.id, changes)).rejects.toMatchObject({ messageKey });
});

test.each(FAULT_MODES)(
  "after a %s at any write, the edit is wholly in the job or wholly in the draft",
  async (mode) => {
    const editedMaterials = [{ ...MATERIAL, quantity: 9 }];
    await runWithEveryFault(mode, {
      async arrange(context) {
        const job = await createTestWorksheet(context, FULL_SECTIONS);
        const { form } = await loadJobForm(context, job.id);
        form.details.title = "Boiler and flue";
        form.materials[0].quantity = "9";
        await saveDraft(context, job.id, { form, sheet: null });
        return { jobId: job.id, form };
      },
      act: (context, { jobId, form }) => saveJobForm(context, jobId, form),
      async verify({ database }, { status, arranged: { jobId } }) {
        const state = {
          title: (await getJob(database, jobId)).title,
          sections: await getJobSections(database, jobId),
          hasDraft: (await getLatestDraft(database)) !== null,
        };
        const savedState = {
          title: "Boiler and flue",
          sections: { ...FULL_SECTIONS, materials: editedMaterials },
          hasDraft: false,
        };
        const previousState = { title: "Boiler swap", sections: FULL_SECTIONS, hasDraft: true };
        expect(state).toEqual(status === "resolved" ? savedState : previousState);
      },
    });
  },
);

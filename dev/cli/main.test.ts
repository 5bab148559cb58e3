import { spawnSync } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { readPdfText } from "@tests/support/read-pdf";
import { createTestDevice, getDemoPhotoPath } from "@tests/support/test-context";

const JOB = {
  job: { title: "Boiler swap" },
  photos: [{ path: getDemoPhotoPath("pipework"), note: "Pressure tested" }],
};

function runCli(...cliArguments) {
  const nodeArguments = ["--require", "tsx/cjs", join(__dirname, "main.ts"), ...cliArguments];
  return spawnSync(process.execPath, nodeArguments, { encoding: "utf8" });
}

async function writeJobFile(description) {
  const { rootPath } = await createTestDevice();
  const jobPath = join(rootPath, "job.json");
  await writeFile(jobPath, JSON.stringify(description));
  return { jobPath, outputPath: join(rootPath, "output") };
}

test("render-report writes the signed PDF that it describes", async () => {
  const { jobPath, outputPath } = await writeJobFile({ ...JOB, acceptance: { signerName: "Alex Morgan" } });

  const { stdout } = runCli("render-report", jobPath, outputPath);

  const bytes = await readFile(outputPath);
  const { pages, text } = await readPdfText(bytes);
  expect(JSON.parse(stdout)).toMatchObject({ pageCount: pages.length, byteLength: bytes.byteLength });
  expect(text).toMatch(/Boiler swap.*Pressure tested.*Alex Morgan/);
});

test("restore-backup counts what create-backup wrote", async () => {
  const { jobPath, outputPath } = await writeJobFile(JOB);
  runCli("create-backup", jobPath, outputPath, "--password", "site2024!");

  const { stdout } = runCli("restore-backup", outputPath, "--password", "site2024!");

  expect(JSON.parse(stdout)).toEqual({ jobCount: 1, photoCount: 1, reportCount: 0 });
});

test("a refusal prints the user's message and exits with 1", async () => {
  const { jobPath, outputPath } = await writeJobFile({ job: { title: " " } });

  expect(runCli("render-report", jobPath, outputPath)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: "Give the job a title.\n",
  });
});

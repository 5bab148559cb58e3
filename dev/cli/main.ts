import { parseArgs } from "node:util";
import { UserError } from "@/domain/errors";
import { getErrorMessage } from "@/i18n/i18n";
import type { ServiceContext } from "@/services/service-context";
import { runInTemporaryContext } from "../node/node-context";
import { createBackupFile, renderReportFile, restoreBackupFile } from "./job-commands";
import { previewImportFile } from "./preview-import";

const USAGE = `Usage: npm run -s cli -- <command>

  render-report JOB.json OUTPUT.pdf
  preview-import FILE [--sheet NAME] [--encoding LABEL] [--existing-customers FILE]
  create-backup JOB.json OUTPUT.jobseal --password TEXT
  restore-backup FILE --password TEXT`;

function parseCommand(): (context: ServiceContext) => Promise<unknown> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      password: { type: "string" },
      sheet: { type: "string" },
      encoding: { type: "string" },
      "existing-customers": { type: "string" },
    },
  });
  const [command, inputPath, outputPath] = positionals;
  const { password, sheet: sheetName, encoding, "existing-customers": existingCustomersPath } = values;

  if (command === "render-report" && inputPath && outputPath) {
    return (context) => renderReportFile(context, inputPath, outputPath);
  }
  if (command === "preview-import" && inputPath) {
    return (context) => previewImportFile(context, { filePath: inputPath, sheetName, encoding, existingCustomersPath });
  }
  if (command === "create-backup" && inputPath && outputPath && password !== undefined) {
    return (context) => createBackupFile(context, inputPath, outputPath, password);
  }
  if (command === "restore-backup" && inputPath && password !== undefined) {
    return (context) => restoreBackupFile(context, inputPath, password);
  }
  throw new Error(USAGE);
}

async function runCli(): Promise<void> {
  try {
    console.log(JSON.stringify(await runInTemporaryContext(parseCommand()), null, 2));
  } catch (error) {
    console.error(error instanceof UserError ? getErrorMessage(error, "en") : (error as Error).message);
    process.exitCode = 1;
  }
}

void runCli();

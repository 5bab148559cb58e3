import { useState } from "react";
import type { Progress } from "@/domain/async";
import type { ColumnRole } from "@/domain/customer-import/column-mapping";
import { switchRowAction, type PreviewRow } from "@/domain/customer-import/import-preview";
import { buildImportTable, setColumnRole, type ImportTable } from "@/domain/customer-import/import-table";
import { CancelledError, throwIfCancelled } from "@/domain/errors";
import type { Sheet } from "@/domain/spreadsheet/sheet";
import {
  buildEncodingSamples,
  UnknownEncodingError,
  type EncodingSample,
  type LegacyEncoding,
} from "@/domain/spreadsheet/text-decoding";
import { applyCustomerImport, previewCustomerImport, type ImportResult } from "@/services/customers/import-customers";
import { readImportSheets, readPickedDocument } from "@/services/customers/read-import-file";
import { useAppMutation } from "./use-app-mutation";
import { useCancellableTask } from "./use-cancellable-task";
import { useServiceContext } from "./use-services";

export type ImportStep =
  | { type: "file" }
  | { type: "encoding"; bytes: Uint8Array; samples: EncodingSample[] }
  | { type: "sheet"; sheets: Sheet[] }
  | { type: "mapping"; table: ImportTable }
  | { type: "preview"; table: ImportTable; rows: PreviewRow[] }
  | { type: "result"; result: ImportResult };

export interface CustomerImport {
  step: ImportStep;
  fileName: string | null;
  /** Why the current step could not advance. */
  error: Error | null;
  isBusy: boolean;
  /** Set while rows are being written. */
  progress: Progress | null;
  hasPreviousStep: boolean;
  returnToPreviousStep: () => void;
  cancel: () => void;
  pickFile: () => void;
  selectEncoding: (bytes: Uint8Array, encoding: LegacyEncoding) => void;
  selectSheet: (sheet: Sheet) => void;
  setHeaderRow: (table: ImportTable, rowNumber: number | null) => void;
  setRole: (table: ImportTable, columnIndex: number, role: ColumnRole | null) => void;
  openPreview: (table: ImportTable) => void;
  switchRow: (rowNumber: number) => void;
  applyRows: (rows: PreviewRow[]) => void;
}

type Transition = (options: { signal: AbortSignal; onProgress: (progress: Progress) => void }) => Promise<ImportStep>;

const FIRST_STEP: ImportStep = { type: "file" };

async function readFileStep(bytes: Uint8Array, encoding?: LegacyEncoding): Promise<ImportStep> {
  try {
    const sheets = await readImportSheets(bytes, encoding);
    return sheets.length > 1 ? { type: "sheet", sheets } : { type: "mapping", table: buildImportTable(sheets[0]) };
  } catch (error) {
    if (error instanceof UnknownEncodingError) {
      return { type: "encoding", bytes, samples: buildEncodingSamples(bytes) };
    }
    throw error;
  }
}

/** A step replaces one of its own type, and the result replaces them all. */
function addStep(steps: ImportStep[], step: ImportStep): ImportStep[] {
  return step.type === "result" ? [step] : [...steps.filter(({ type }) => type !== step.type), step];
}

/** The state of the import, as a stack of steps. Only `applyRows` writes. */
export function useCustomerImport(): CustomerImport {
  const context = useServiceContext();
  const task = useCancellableTask<Progress>();
  const [steps, setSteps] = useState<ImportStep[]>([FIRST_STEP]);
  const [fileName, setFileName] = useState<string | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const step = steps.at(-1) ?? FIRST_STEP;

  function showStep(nextStep: ImportStep): void {
    setError(null);
    setSteps((previousSteps) => addStep(previousSteps, nextStep));
  }

  const { mutate: runTransition, isPending } = useAppMutation({
    async mutationFn(transition: Transition) {
      const options = task.start();
      const nextStep = await transition(options);
      // A committed import shows its result even if Cancel came too late.
      if (nextStep.type !== "result") {
        throwIfCancelled(options.signal);
      }
      return nextStep;
    },
    onSuccess: showStep,
    onError: setError,
  });

  async function readPickedFile(): Promise<ImportStep> {
    const document = await context.device.documentPicker.pickDocument();
    if (!document) {
      throw new CancelledError();
    }
    setError(null);
    setFileName(document.name);
    return readFileStep(await readPickedDocument(context, document));
  }

  return {
    step,
    fileName,
    error,
    isBusy: isPending,
    progress: isPending ? task.progress : null,
    hasPreviousStep: steps.length > 1,
    returnToPreviousStep() {
      task.cancel();
      setError(null);
      setSteps(steps.slice(0, -1));
    },
    cancel: task.cancel,
    pickFile: () => runTransition(readPickedFile),
    selectEncoding: (bytes, encoding) => runTransition(() => readFileStep(bytes, encoding)),
    selectSheet: (sheet) => runTransition(async () => ({ type: "mapping", table: buildImportTable(sheet) })),
    setHeaderRow: ({ sheet }, rowNumber) =>
      runTransition(async () => ({ type: "mapping", table: buildImportTable(sheet, rowNumber) })),
    setRole: (table, columnIndex, role) =>
      showStep({ type: "mapping", table: setColumnRole(table, columnIndex, role) }),
    openPreview: (table) =>
      runTransition(async () => ({ type: "preview", table, rows: await previewCustomerImport(context, table) })),
    switchRow(rowNumber) {
      if (step.type === "preview" && !isPending) {
        showStep({ ...step, rows: switchRowAction(step.rows, rowNumber) });
      }
    },
    applyRows: (rows) =>
      runTransition(async (options) => ({ type: "result", result: await applyCustomerImport(context, rows, options) })),
  };
}

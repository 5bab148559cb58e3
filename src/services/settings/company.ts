import { getCompany, updateCompany } from "@/db/company";
import { cancelFileDeletions, scheduleFileDeletions } from "@/db/pending-file-deletions";
import { updateSettings } from "@/db/settings";
import type { ResizedImage } from "@/device/image-resizer";
import { COMPANY_LIMITS, companyFieldsSchema, type CompanyFields } from "@/domain/company-profile";
import { UserError, type MessageKey } from "@/domain/errors";
import type { Company } from "@/domain/settings";
import type { ServiceContext } from "../service-context";
import type { FileDirectory } from "@/domain/stored-path";
import { deleteScheduledFiles, stageFile } from "../storage/stored-files";

/** For an image, undefined keeps the stored one and null removes it. */
export interface CompanyChanges {
  fields: CompanyFields;
  /** The result of `prepareLogo`. */
  logo?: ResizedImage | null;
  /** The result of `prepareSignature`. */
  signature?: { uri: string } | null;
}

const IMAGE_COLUMNS = ["logoPath", "contractorSignaturePath"] as const;

function parseFields(fields: CompanyFields): Partial<Company> {
  const result = companyFieldsSchema.safeParse(fields);
  if (!result.success) {
    throw new UserError(result.error.issues[0]?.message as MessageKey, COMPANY_LIMITS);
  }
  const { address, ...columns } = result.data;
  return { ...columns, addressLines: address };
}

/** Copies the source, so that a failed save can be retried with the same image. */
function stageImage(context: ServiceContext, directory: FileDirectory, sourceUri: string): Promise<string> {
  return stageFile(context, { directory, extension: "png" }, (uri) => context.device.files.copyFile(sourceUri, uri));
}

/** Saves the text, logo and signature together or not at all, and ends the first-launch prompt. */
export async function saveCompany(context: ServiceContext, { fields, logo, signature }: CompanyChanges): Promise<void> {
  const changes: Partial<Company> = {
    ...parseFields(fields),
    logoPath: logo && (await stageImage(context, "logos", logo.uri)),
    logoWidth: logo && logo.width,
    logoHeight: logo && logo.height,
    contractorSignaturePath: signature && (await stageImage(context, "signatures", signature.uri)),
  };
  const changedColumns = IMAGE_COLUMNS.filter((column) => changes[column] !== undefined);
  const listPaths = (row: Partial<Company>): string[] => changedColumns.flatMap((column) => row[column] ?? []);

  const replacedPaths = await context.database.runTransaction(async (transaction) => {
    const previousPaths = listPaths(await getCompany(transaction));
    await updateCompany(transaction, changes);
    await updateSettings(transaction, { isCompanyPromptDismissed: true });
    await cancelFileDeletions(transaction, listPaths(changes));
    await scheduleFileDeletions(transaction, previousPaths);
    return previousPaths;
  });
  await deleteScheduledFiles(context, replacedPaths);
}

import { CancelledError, isDiskFullError, UserError } from "@/domain/errors";
import { getPrintCopyOptions } from "@/domain/report/print-resolution";
import type { ContentPhoto, ReportContent } from "@/domain/report/report-content";
import { countPhotos, listSectionPhotos } from "@/domain/report/report-files";
import type { GraphicElement, GraphicRole, ImageElement, PhotoElement } from "@/domain/report/report-layout";
import { getPhotoCopyUri } from "../photos/photo-copies";
import type { ServiceContext } from "../service-context";
import { getStoredFileUri } from "../storage/stored-files";

/** 384 ppi. */
const LOGO_PIXEL_RATIO = 4;

export interface ReportImageLoader {
  /** Returns the URI of the cached JPEG that `element` prints, and builds it when it is missing. */
  getPrintCopyUri(element: PhotoElement): Promise<string>;
  loadDataUri(element: ImageElement): Promise<string>;
}

function createPhotoError({ gridPosition, photoNumber }: ContentPhoto, cause?: unknown): UserError {
  return new UserError("document:errors.photoUnreadable", { gridPosition, photoNumber }, { cause });
}

async function isFileMissing(context: ServiceContext, path: string): Promise<boolean> {
  return !(await context.device.files.getFileSize(getStoredFileUri(context, path)));
}

async function assertGraphicExists(context: ServiceContext, role: GraphicRole, path?: string | null): Promise<void> {
  if (path && (await isFileMissing(context, path))) {
    throw new UserError(`document:errors.${role}Missing`);
  }
}

/** Rejects with a `UserError` that names the first missing file which an unsigned `content` prints. */
export async function assertReportFilesExist(context: ServiceContext, content: ReportContent): Promise<void> {
  for (const photo of listSectionPhotos(content.sections)) {
    if (await isFileMissing(context, photo.filePath)) {
      throw createPhotoError(photo);
    }
  }
  await assertGraphicExists(context, "logo", content.company.logo?.path);
  await assertGraphicExists(context, "contractorSignature", content.acceptance.contractor?.signaturePath);
}

/** The logo is scaled down because every page repeats it. */
async function readGraphicBase64(context: ServiceContext, element: GraphicElement): Promise<string> {
  const { files, imageResizer } = context.device;
  await assertGraphicExists(context, element.role, element.path);
  const storedUri = getStoredFileUri(context, element.path);
  if (element.role !== "logo") {
    return files.readBase64(storedUri);
  }
  const maxEdge = Math.ceil(Math.max(element.width, element.height) * LOGO_PIXEL_RATIO);
  const { uri } = await imageResizer.resizeImage(storedUri, { maxEdge, format: "png", quality: 1 });
  return files.readBase64(uri).finally(() => files.deleteFile(uri));
}

export function createReportImageLoader(
  context: ServiceContext,
  content: ReportContent,
  signal?: AbortSignal,
): ReportImageLoader {
  const photoCount = countPhotos(content.sections);
  const graphicsBase64 = new Map<GraphicElement, string>();

  async function getPrintCopyUri(element: PhotoElement): Promise<string> {
    try {
      return await getPhotoCopyUri(context, element.photo, { ...getPrintCopyOptions(element, photoCount), signal });
    } catch (error) {
      throw error instanceof CancelledError || isDiskFullError(error) ? error : createPhotoError(element.photo, error);
    }
  }

  async function loadDataUri(element: ImageElement): Promise<string> {
    if (element.kind === "photo") {
      return `data:image/jpeg;base64,${await context.device.files.readBase64(await getPrintCopyUri(element))}`;
    }
    const base64 = graphicsBase64.get(element) ?? (await readGraphicBase64(context, element));
    graphicsBase64.set(element, base64);
    return `data:image/png;base64,${base64}`;
  }

  return { getPrintCopyUri, loadDataUri };
}

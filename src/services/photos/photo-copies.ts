import type { HeadlessDeviceServices } from "@/device/device-services";
import { createTaskQueue, type TaskQueue } from "@/domain/async";
import { throwIfCancelled, UserError } from "@/domain/errors";
import type { MarkupShape } from "@/domain/markup";
import type { PhotoSource } from "@/domain/photo";
import type { ServiceContext } from "../service-context";
import { getStoredFileUri } from "../storage/stored-files";
import { flattenMarkup } from "./flatten-markup";
import { deletePhotoCopies, getPhotoCopiesDirectory } from "./photo-copies-directory";

interface PhotoCopyOptions {
  /** Limit of the long edge, in pixels. A smaller photo is not enlarged. */
  maxEdge: number;
  /** JPEG quality, 0 to 1. */
  quality: number;
  /** Cancels the call while it waits for its turn. */
  signal?: AbortSignal;
}

interface BuildPool {
  queues: TaskQueue[];
  nextQueueIndex: number;
  buildsByUri: Map<string, Promise<void>>;
}

/** Each build holds one decoded image in memory. */
const MAX_CONCURRENT_BUILD_COUNT = 3;
/** Of the downscaled image that is decoded again to draw markup on it. */
const INTERMEDIATE_QUALITY = 0.95;
const MARKUP_KEY_LENGTH = 24;

const buildPools = new WeakMap<HeadlessDeviceServices, BuildPool>();

function getBuildPool(device: HeadlessDeviceServices): BuildPool {
  const pool = buildPools.get(device) ?? {
    queues: Array.from({ length: MAX_CONCURRENT_BUILD_COUNT }, createTaskQueue),
    nextQueueIndex: 0,
    buildsByUri: new Map(),
  };
  buildPools.set(device, pool);
  return pool;
}

async function getMarkupKey(device: HeadlessDeviceServices, markup: MarkupShape[]): Promise<string> {
  if (markup.length === 0) {
    return "plain";
  }
  const hash = await device.crypto.hashBytes(new TextEncoder().encode(JSON.stringify(markup)));
  return hash.slice(0, MARKUP_KEY_LENGTH);
}

/** Copies are not synced, so a power loss can leave an empty file. */
async function hasContent(device: HeadlessDeviceServices, uri: string): Promise<boolean> {
  return ((await device.files.getFileSize(uri)) ?? 0) > 0;
}

/** Returns the URI of the stored photo. Rejects with a `UserError` when the file is missing. */
export async function getOriginalPhotoUri(context: ServiceContext, filePath: string): Promise<string> {
  const uri = getStoredFileUri(context, filePath);
  if (!(await hasContent(context.device, uri))) {
    throw new UserError("markup:errors.photoMissing");
  }
  return uri;
}

async function buildCopy(
  context: ServiceContext,
  photo: PhotoSource,
  { maxEdge, quality }: PhotoCopyOptions,
  copyUri: string,
): Promise<void> {
  const { device } = context;
  const { files } = device;
  if (await hasContent(device, copyUri)) {
    return;
  }
  const originalUri = await getOriginalPhotoUri(context, photo.filePath);
  const hasMarkup = photo.markup.length > 0;
  const { uri: temporaryUri } = await device.imageResizer.resizeImage(originalUri, {
    maxEdge,
    format: "jpeg",
    quality: hasMarkup ? INTERMEDIATE_QUALITY : quality,
  });
  try {
    if (hasMarkup) {
      const bytes = await flattenMarkup(device, photo, await files.readBytes(temporaryUri), quality);
      await files.writeBytes(temporaryUri, bytes);
    }
    await files.createDirectory(getPhotoCopiesDirectory(files, photo.filePath));
    await files.deleteFile(copyUri);
    await files.moveFile(temporaryUri, copyUri);
  } catch (error) {
    await files.deleteFile(temporaryUri);
    throw error;
  }
  // The photo was deleted during the build, so nothing else would delete this copy.
  if (!(await hasContent(device, originalUri))) {
    await deletePhotoCopies(files, photo.filePath);
    throw new UserError("markup:errors.photoMissing");
  }
}

/**
 * Returns the URI of a cached JPEG of `photo` with its markup flattened, and builds the file when it is missing.
 * The system may empty the cache, so read the file at once and never store the URI.
 */
export async function getPhotoCopyUri(
  context: ServiceContext,
  photo: PhotoSource,
  options: PhotoCopyOptions,
): Promise<string> {
  const { device } = context;
  const fileName = `${await getMarkupKey(device, photo.markup)}-${options.maxEdge}-${Math.round(options.quality * 100)}`;
  const copyUri = `${getPhotoCopiesDirectory(device.files, photo.filePath)}/${fileName}.jpg`;
  if (await hasContent(device, copyUri)) {
    return copyUri;
  }

  const pool = getBuildPool(device);
  const enqueue = pool.queues[pool.nextQueueIndex++ % pool.queues.length] as TaskQueue;
  await enqueue(() => {
    throwIfCancelled(options.signal);
    const build =
      pool.buildsByUri.get(copyUri) ??
      buildCopy(context, photo, options, copyUri).finally(() => pool.buildsByUri.delete(copyUri));
    pool.buildsByUri.set(copyUri, build);
    return build;
  });
  return copyUri;
}

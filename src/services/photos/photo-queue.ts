import type { Database } from "@/db/database";
import { createTaskQueue, yieldToEventLoop, type TaskQueue } from "@/domain/async";
import type { CameraShot, PendingShot, PhotoOrigin } from "@/domain/photo";
import type { AddPhotosResult, PhotoFailureReason } from "@/domain/photo-failure";
import type { ServiceContext } from "../service-context";

interface QueuedPhoto {
  id: string;
  origin: PhotoOrigin;
  controller: AbortController;
  result: Promise<AddPhotosResult>;
}

/** A camera shot that did not become a photo. Its file stays until a retry succeeds or the user discards it. */
export interface FailedShot extends CameraShot {
  reason: PhotoFailureReason;
}

/** Immutable: every change replaces the object. */
export interface JobQueueState {
  /** The running photo first. */
  queuedPhotos: QueuedPhoto[];
  /** Photos processed since `queuedPhotos` was last empty. */
  processedCount: number;
  failedShots: FailedShot[];
}

interface PhotoQueue {
  runTask: TaskQueue;
  jobStates: Map<string, JobQueueState>;
  listeners: Set<() => void>;
}

const IDLE_STATE: JobQueueState = { queuedPhotos: [], processedCount: 0, failedShots: [] };

const queues = new WeakMap<Database, PhotoQueue>();

function getQueue({ database }: ServiceContext): PhotoQueue {
  const queue = queues.get(database) ?? { runTask: createTaskQueue(), jobStates: new Map(), listeners: new Set() };
  queues.set(database, queue);
  return queue;
}

export function getJobQueueState(context: ServiceContext, jobId: string): JobQueueState {
  return getQueue(context).jobStates.get(jobId) ?? IDLE_STATE;
}

function updateJobState(
  context: ServiceContext,
  jobId: string,
  getChanges: (state: JobQueueState) => Partial<JobQueueState>,
): void {
  const { jobStates, listeners } = getQueue(context);
  const previousState = getJobQueueState(context, jobId);
  const state = { ...previousState, ...getChanges(previousState) };
  jobStates.set(jobId, state.queuedPhotos.length === 0 ? { ...state, processedCount: 0 } : state);
  listeners.forEach((listener) => listener());
}

/** Returns the unsubscribe function. */
export function subscribeToPhotoQueue(context: ServiceContext, listener: () => void): () => void {
  const { listeners } = getQueue(context);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Runs `task` after every photo queued earlier, in any job, so that only one image is decoded at a time. */
export function enqueuePhoto(
  context: ServiceContext,
  { id, jobId, origin }: { id: string; jobId: string; origin: PhotoOrigin },
  task: (signal: AbortSignal) => Promise<AddPhotosResult>,
): Promise<AddPhotosResult> {
  const controller = new AbortController();
  const result = getQueue(context).runTask(async () => {
    try {
      await yieldToEventLoop();
      return await task(controller.signal);
    } finally {
      if (!controller.signal.aborted) {
        updateJobState(context, jobId, (state) => ({
          queuedPhotos: state.queuedPhotos.filter((photo) => photo.id !== id),
          processedCount: state.processedCount + 1,
        }));
      }
    }
  });
  updateJobState(context, jobId, (state) => ({
    queuedPhotos: [...state.queuedPhotos, { id, origin, controller, result }],
  }));
  return result;
}

/** Cancels the job's queued library imports. Camera shots have no other copy, so they continue. */
export function stopImports(context: ServiceContext, jobId: string): void {
  const { queuedPhotos } = getJobQueueState(context, jobId);
  queuedPhotos.filter((photo) => photo.origin === "library").forEach((photo) => photo.controller.abort());
  updateJobState(context, jobId, () => ({ queuedPhotos: queuedPhotos.filter((photo) => photo.origin === "camera") }));
}

/** Resolves when the job has no queued photo. Failed camera shots are not queued. */
export async function waitForPhotoQueue(context: ServiceContext, jobId: string): Promise<void> {
  const { queuedPhotos } = getJobQueueState(context, jobId);
  if (queuedPhotos.length > 0) {
    await Promise.allSettled(queuedPhotos.map((photo) => photo.result));
    await waitForPhotoQueue(context, jobId);
  }
}

export function addFailedShot(context: ServiceContext, failedShot: FailedShot): void {
  updateJobState(context, failedShot.shot.jobId, (state) => ({ failedShots: [...state.failedShots, failedShot] }));
}

export function removeFailedShot(context: ServiceContext, { id, jobId }: PendingShot): void {
  updateJobState(context, jobId, (state) => ({ failedShots: state.failedShots.filter(({ shot }) => shot.id !== id) }));
}

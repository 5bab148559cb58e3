import { createTaskQueue } from "@/domain/async";
import type { MarkupShape } from "@/domain/markup";
import type { ServiceContext } from "../service-context";
import { setPhotoMarkup, setPhotoNote } from "./edit-photo";

/** Holds the latest unsaved note and markup of each photo until a write succeeds. */
export interface PhotoEditSaver {
  stageNote(photoId: string, note: string): void;
  stageMarkup(photoId: string, markup: MarkupShape[]): void;
  /** Writes the staged edits. When it rejects, the unwritten edits stay staged for the next call. */
  saveEdits(): Promise<void>;
  discardEdits(): void;
}

export function createPhotoEditSaver(context: ServiceContext): PhotoEditSaver {
  const enqueue = createTaskQueue();
  const stagedWrites = new Map<string, () => Promise<void>>();

  async function runStagedWrites(): Promise<void> {
    const errors: unknown[] = [];
    for (const [key, write] of stagedWrites) {
      try {
        await write();
        // An edit that was staged during the write has replaced it.
        if (stagedWrites.get(key) === write) {
          stagedWrites.delete(key);
        }
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  return {
    stageNote(photoId, note) {
      stagedWrites.set(`${photoId}:note`, () => setPhotoNote(context, photoId, note));
    },
    stageMarkup(photoId, markup) {
      stagedWrites.set(`${photoId}:markup`, () => setPhotoMarkup(context, photoId, markup));
    },
    saveEdits: () => enqueue(runStagedWrites),
    discardEdits: () => stagedWrites.clear(),
  };
}

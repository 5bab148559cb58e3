import { createStore, type StoreApi } from "zustand";
import type { MarkupShape } from "@/domain/markup";
import { createHistory, getCurrentShapes, type MarkupHistory } from "@/domain/markup/history";
import type { Photo } from "@/domain/photo";

/** What the user changed in one viewer, by photo id. It takes precedence over the rows, so a failed save keeps it. */
interface PhotoEditsState {
  histories: Record<string, MarkupHistory>;
  notes: Record<string, string>;
  /** Returns the photo's shapes after `update`. */
  updateHistory(photo: Photo, update: (history: MarkupHistory) => MarkupHistory): MarkupShape[];
  setNote(photoId: string, note: string): void;
}

export type PhotoEditsStore = StoreApi<PhotoEditsState>;

export function createPhotoEditsStore(): PhotoEditsStore {
  return createStore<PhotoEditsState>((set, get) => ({
    histories: {},
    notes: {},
    updateHistory(photo, update) {
      const { histories } = get();
      const history = update(histories[photo.id] ?? createHistory(photo.markup));
      set({ histories: { ...histories, [photo.id]: history } });
      return getCurrentShapes(history);
    },
    setNote(photoId, note) {
      set(({ notes }) => ({ notes: { ...notes, [photoId]: note } }));
    },
  }));
}

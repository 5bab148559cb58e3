import type { PairedPhotos, Photo, PhotoPair } from "./photo";

/** Suggests the older photo as the before photo. Equal times follow the job's photo order. */
export function suggestPair(first: Photo, second: Photo): PairedPhotos {
  const timeDifference = Date.parse(first.takenAt ?? first.addedAt) - Date.parse(second.takenAt ?? second.addedAt);
  const isFirstOlder = (timeDifference || first.sortOrder - second.sortOrder) < 0;
  return isFirstOlder ? { before: first, after: second } : { before: second, after: first };
}

/** Returns null when `photos` does not contain both photos of the pair. */
export function findPair(photos: Photo[], pairId: string | null): PhotoPair | null {
  const before = photos.find((photo) => photo.pairId === pairId && photo.pairRole === "before");
  const after = photos.find((photo) => photo.pairId === pairId && photo.pairRole === "after");
  return pairId !== null && before && after ? { pairId, before, after } : null;
}

/** Maps each pair id to its number, counted from 1 in the order of `photos`. */
export function getPairNumbers(photos: Pick<Photo, "pairId">[]): Map<string, number> {
  const pairIds = new Set(photos.flatMap((photo) => photo.pairId ?? []));
  return new Map([...pairIds].map((pairId, index) => [pairId, index + 1]));
}

import type { LanguageCode } from "@/domain/language";
import { MAX_PHOTOS_PER_JOB } from "@/domain/photo";
import type { PhotoFailure } from "@/domain/photo-failure";
import { i18n } from "@/i18n/i18n";

const MAX_LISTED_FILE_COUNT = 3;

function formatFileNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_FILE_COUNT).join(", ");
  return names.length > MAX_LISTED_FILE_COUNT
    ? `${listedNames} (+${names.length - MAX_LISTED_FILE_COUNT})`
    : listedNames;
}

/** Returns one sentence for each kind of failure in `failures`; an empty string when there is none. */
export function describePhotoFailures(failures: PhotoFailure[], language: LanguageCode): string {
  const t = i18n.getFixedT(language, "photos");
  const sentences: string[] = [];

  const shotCount = failures.filter((failure) => failure.origin === "camera").length;
  if (shotCount > 0) {
    sentences.push(t("failures.shots", { count: shotCount }));
  }
  for (const reason of ["unreadable", "limitReached", "diskFull", "unexpected"] as const) {
    const names = failures
      .filter((failure) => failure.origin === "library" && failure.reason === reason)
      .map((failure) => failure.fileName ?? t("failures.unnamedFile"));
    if (names.length > 0) {
      sentences.push(
        t(`failures.${reason}`, { count: names.length, fileNames: formatFileNames(names), limit: MAX_PHOTOS_PER_JOB }),
      );
    }
  }
  return sentences.join(" ");
}

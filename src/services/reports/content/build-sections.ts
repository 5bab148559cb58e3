import { SEVERITIES, type Defect, type TimeEntry } from "@/domain/job";
import type { Photo } from "@/domain/photo";
import type { ContentDefect, ContentPhoto, ContentSection, ContentTableRow } from "@/domain/report/report-content";
import { REPORT_SECTIONS, type ReportOptions, type ReportSection } from "@/domain/report/report-options";
import { formatDuration } from "@/i18n/format";
import { omitBlanks, type DocumentLocale, type ReportSource } from "./report-source";

/** The selected photos, numbered in the order in which they are first printed. */
interface PhotoRegistry {
  selectedPhotos: Photo[];
  /** Gives each photo the next number, unless it has one. Skips ids that are unknown or excluded. */
  numberPhotos(ids: string[]): ContentPhoto[];
  isNumbered(id: string): boolean;
}

function createPhotoRegistry(photos: Photo[], excludedPhotoIds: string[], locale: DocumentLocale): PhotoRegistry {
  const { t, formatDateTime } = locale;
  const excludedIds = new Set(excludedPhotoIds);
  const indexesById = new Map(photos.map((photo, index) => [photo.id, index]));
  const numberedPhotos = new Map<string, ContentPhoto>();

  function numberPhoto(id: string): ContentPhoto[] {
    const index = indexesById.get(id) ?? -1;
    const photo = photos[index];
    if (!photo || excludedIds.has(id)) {
      return [];
    }
    const { filePath, width, height, markup, note, takenAt, addedAt } = photo;
    const photoNumber = numberedPhotos.size + 1;
    const contentPhoto = numberedPhotos.get(id) ?? {
      filePath,
      width,
      height,
      markup,
      note,
      photoNumber,
      gridPosition: index + 1,
      label: t("photo.label", { number: photoNumber }),
      // The time of import must not pass for the time of capture.
      time: takenAt ? formatDateTime(takenAt) : t("photo.addedAt", { date: formatDateTime(addedAt) }),
    };
    numberedPhotos.set(id, contentPhoto);
    return [contentPhoto];
  }

  return {
    selectedPhotos: photos.filter((photo) => !excludedIds.has(photo.id)),
    numberPhotos: (ids) => ids.flatMap(numberPhoto),
    isNumbered: (id) => numberedPhotos.has(id),
  };
}

/** Open before resolved, then from high to low severity, then by number. */
export function sortDefects(defects: Defect[]): Defect[] {
  return [...defects].sort(
    (left, right) =>
      Number(left.resolved) - Number(right.resolved) ||
      SEVERITIES.indexOf(right.severity) - SEVERITIES.indexOf(left.severity) ||
      left.defectNumber - right.defectNumber,
  );
}

export function formatFixBy({ dueDate }: Defect, { t, formatLongDate }: DocumentLocale): string | null {
  return dueDate && t("defect.fixBy", { date: formatLongDate(dueDate) });
}

export function formatTotalTime(timeEntries: TimeEntry[]): string {
  return formatDuration(timeEntries.reduce((sum, entry) => sum + entry.minutes, 0));
}

function buildDefect(defect: Defect, registry: PhotoRegistry, locale: DocumentLocale): ContentDefect {
  const { t } = locale;
  return {
    defectNumber: defect.defectNumber,
    severity: defect.severity,
    severityLabel: t(`common:severity.${defect.severity}`),
    isResolved: defect.resolved,
    stateLabel: t(defect.resolved ? "defect.resolved" : "defect.open"),
    details: omitBlanks([formatFixBy(defect, locale), defect.isOutOfScope ? t("defect.outOfScope") : null]),
    location: defect.location,
    description: defect.description,
    photos: registry.numberPhotos(defect.photoIds),
  };
}

/** A pair of which only one photo is selected is not a pair in the report. */
function buildPairs(registry: PhotoRegistry): [ContentPhoto, ContentPhoto][] {
  const afterPhotos = registry.selectedPhotos.filter((photo) => photo.pairRole === "after");
  const afterIdsByPairId = new Map(afterPhotos.map((photo) => [photo.pairId, photo.id]));
  return registry.selectedPhotos.flatMap((photo): [ContentPhoto, ContentPhoto][] => {
    const afterId = photo.pairRole === "before" ? afterIdsByPairId.get(photo.pairId) : undefined;
    const [before, after] = afterId ? registry.numberPhotos([photo.id, afterId]) : [];
    return before && after ? [[before, after]] : [];
  });
}

/** Returns null for a section without items. */
function buildSection(
  name: ReportSection,
  source: ReportSource,
  registry: PhotoRegistry,
  locale: DocumentLocale,
): ContentSection | null {
  const { t, formatDate, formatNumber } = locale;
  const heading = t(`headings.${name}`);
  const createTable = (rows: ContentTableRow[], total?: ContentTableRow): ContentSection | null =>
    rows.length === 0 ? null : { kind: "table", heading, rows, ...(total && { total }) };
  const createCheckRow = (text: string, isDone: boolean): ContentTableRow => ({
    text,
    isDone,
    value: t(isDone ? "done" : "notDone"),
  });

  switch (name) {
    case "pairs": {
      const pairs = buildPairs(registry);
      const roleLabels: [string, string] = [t("common:pairRole.before"), t("common:pairRole.after")];
      return pairs.length === 0 ? null : { kind: "pairs", heading, roleLabels, pairs };
    }
    case "workItems":
      return createTable(source.workItems.map((item) => createCheckRow(item.description, item.done)));
    case "defects": {
      const defects = sortDefects(source.defects).map((defect) => buildDefect(defect, registry, locale));
      return defects.length === 0 ? null : { kind: "defects", heading, defects };
    }
    case "checklist":
      return createTable(source.checklistItems.map((item) => createCheckRow(item.label, item.checked)));
    case "time":
      return createTable(
        source.timeEntries.map(({ date, note, minutes }) => ({
          date: formatDate(date),
          text: note ?? "",
          value: formatDuration(minutes),
        })),
        { text: t("total"), value: formatTotalTime(source.timeEntries) },
      );
    case "materials":
      return createTable(
        source.materials.map((item) => ({
          text: item.name,
          value: omitBlanks([formatNumber(item.quantity), item.unit]).join(" "),
        })),
      );
    case "photos": {
      const ids = registry.selectedPhotos.map((photo) => photo.id).filter((id) => !registry.isNumbered(id));
      return ids.length === 0 ? null : { kind: "photos", heading, photos: registry.numberPhotos(ids) };
    }
  }
}

/** Returns the included sections that have items, then the closing note. */
export function buildSections(source: ReportSource, options: ReportOptions, locale: DocumentLocale): ContentSection[] {
  const registry = createPhotoRegistry(source.photos, options.excludedPhotoIds, locale);
  const sections = REPORT_SECTIONS.filter((name) => options.sections.includes(name))
    .map((name) => buildSection(name, source, registry, locale))
    .filter((section) => section !== null);
  const text = options.closingNote.trim();
  return text === "" ? sections : [...sections, { kind: "note", heading: locale.t("headings.closingNote"), text }];
}

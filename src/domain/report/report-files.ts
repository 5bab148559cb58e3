import type { ContentPhoto, ContentSection, ReportContent } from "./report-content";

const PATH_KEYS = ["filePath", "path", "signaturePath", "pngPath"];

/** Returns the photos of `sections` in print order. A photo that is printed twice occurs twice. */
export function listSectionPhotos(sections: ContentSection[]): ContentPhoto[] {
  return sections.flatMap((section) => {
    switch (section.kind) {
      case "pairs":
        return section.pairs.flat();
      case "photos":
        return section.photos;
      case "defects":
        return section.defects.flatMap((defect) => defect.photos);
      default:
        return [];
    }
  });
}

/** A photo that is printed twice counts once. */
export function countPhotos(sections: ContentSection[]): number {
  return new Set(listSectionPhotos(sections).map((photo) => photo.photoNumber)).size;
}

/** Returns each stored file that `content` names, once: photos, the logo and both signatures. */
export function listReportFilePaths(content: ReportContent): string[] {
  const paths = [
    ...listSectionPhotos(content.sections).map((photo) => photo.filePath),
    content.company.logo?.path,
    content.acceptance.contractor?.signaturePath,
    content.signature?.pngPath,
  ];
  return [...new Set(paths.filter((path) => typeof path === "string"))];
}

/** Returns a copy of `content` in which every path of `listReportFilePaths` is replaced by `getNewPath(path)`. */
export function mapReportFilePaths(content: ReportContent, getNewPath: (path: string) => string): ReportContent {
  return JSON.parse(JSON.stringify(content), (key, value) =>
    PATH_KEYS.includes(key) && typeof value === "string" ? getNewPath(value) : value,
  );
}

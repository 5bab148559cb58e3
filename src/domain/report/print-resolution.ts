import { CSS_PIXELS_PER_INCH } from "./page-style";
import type { PhotoElement } from "./report-layout";

interface PrintQuality {
  pixelsPerInch: number;
  /** JPEG quality, 0 to 1. */
  quality: number;
}

/** Keeps 300 medium photos under 18 MB. It stays above 150 ppi when an engine prints a pixel as 0.8 pt. */
const LOWEST_QUALITY: PrintQuality = { pixelsPerInch: 160, quality: 0.72 };

const QUALITY_TIERS: (PrintQuality & { maxPhotoCount: number })[] = [
  { maxPhotoCount: 12, pixelsPerInch: 260, quality: 0.8 },
  { maxPhotoCount: 40, pixelsPerInch: 220, quality: 0.8 },
  { maxPhotoCount: 120, pixelsPerInch: 190, quality: 0.76 },
];

/** Returns the size and quality of the JPEG that `element` prints in a report of `photoCount` photos. */
export function getPrintCopyOptions(element: PhotoElement, photoCount: number): { maxEdge: number; quality: number } {
  const { pixelsPerInch, quality } = QUALITY_TIERS.find((tier) => photoCount <= tier.maxPhotoCount) ?? LOWEST_QUALITY;
  const printedEdge = Math.ceil((Math.max(element.width, element.height) / CSS_PIXELS_PER_INCH) * pixelsPerInch);
  return { maxEdge: Math.min(printedEdge, Math.max(element.photo.width, element.photo.height)), quality };
}

import type { Report } from "@/domain/report";
import { getDefaultSections } from "@/domain/report/report-options";
import type { SignatureStroke } from "@/domain/signature";
import { finaliseReport } from "@/services/reports/finalise-report";
import { signReport } from "@/services/reports/pending-report";
import { prepareReport } from "@/services/reports/prepare-report";
import { renderSignaturePng } from "@/services/reports/signature-png";
import type { ServiceContext } from "@/services/service-context";
import type { JobDescription } from "./schema";

/** A run of shrinking loops with a line below, in pad points. */
const SAMPLE_SIGNATURE: SignatureStroke[] = [
  Array.from({ length: 90 }, (_, index) => {
    const angle = index * 0.42;
    const radius = 10 + 42 * Math.exp(-index / 22) + 6 * Math.sin(index * 0.19);
    return { x: 30 + index * 2.6 + 13 * Math.cos(angle), y: 90 - radius * (0.6 + Math.sin(angle)) };
  }),
  [
    { x: 70, y: 122 },
    { x: 170, y: 114 },
    { x: 270, y: 116 },
  ],
];

/** Without a `type`, the report is a handover document when it is accepted and a work report otherwise. */
export async function finaliseDescribedReport(
  context: ServiceContext,
  jobId: string,
  { report, acceptance }: JobDescription,
): Promise<Report> {
  const type = report?.type ?? (acceptance ? "handover" : "work");
  const prepared = await prepareReport(context, jobId, {
    paper: "A4",
    docLang: "en",
    photoSize: "medium",
    closingNote: "",
    ...report,
    type,
    sections: report?.sections ?? getDefaultSections(type),
    excludedPhotoIds: [],
  });
  if (!acceptance) {
    return finaliseReport(context, prepared);
  }
  const signaturePng = renderSignaturePng(context.device.skia, SAMPLE_SIGNATURE);
  return finaliseReport(context, await signReport(context, prepared, { ...acceptance, signaturePng }));
}

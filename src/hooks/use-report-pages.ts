import { skipToken, useQuery, type QueryKey, type UseQueryResult } from "@tanstack/react-query";
import type { ReportContent } from "@/domain/report/report-content";
import type { ReportLayout } from "@/domain/report/report-layout";
import { layoutReport, renderReportPage, warmReportImages } from "@/services/reports/report-pages";
import { useServiceContext } from "./use-services";

/** Every prepared report has its own number, and only its signature block changes afterwards. */
function getContentKey(content: ReportContent | undefined): QueryKey {
  return [content?.reportNumber, content?.acceptance.isPrinted, content?.signature?.signedAt];
}

export function useReportLayout(content: ReportContent): UseQueryResult<ReportLayout> {
  const context = useServiceContext();
  return useQuery({
    queryKey: ["reportLayout", ...getContentKey(content)],
    queryFn: () => layoutReport(context, content),
    gcTime: 0,
  });
}

/** A page's HTML holds its photos, so it is dropped as soon as no component shows it. */
export function useReportPageHtml(layout: ReportLayout | undefined, pageIndex: number): UseQueryResult<string> {
  const context = useServiceContext();
  return useQuery({
    queryKey: ["reportPage", ...getContentKey(layout?.content), pageIndex],
    queryFn: layout ? () => renderReportPage(context, layout, pageIndex) : skipToken,
    gcTime: 0,
  });
}

/** Builds the print copies of the photos once the first page shows. It fails when a photo's file is missing. */
export function useReportImageWarmUp(layout: ReportLayout | undefined): UseQueryResult<null> {
  const context = useServiceContext();
  const firstPage = useReportPageHtml(layout, 0);
  return useQuery({
    queryKey: ["reportImages", ...getContentKey(layout?.content)],
    queryFn: layout ? ({ signal }) => warmReportImages(context, layout, signal).then(() => null) : skipToken,
    enabled: firstPage.isFetched,
    gcTime: 0,
  });
}

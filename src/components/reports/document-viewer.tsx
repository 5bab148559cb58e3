import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LANGUAGE_NAMES } from "@/domain/language";
import type { ReportContent } from "@/domain/report/report-content";
import { useReportLayout } from "@/hooks/use-report-pages";
import { IconButton } from "../ui/button";
import { ErrorState } from "../ui/empty-state";
import { ScreenHeader } from "../ui/screen-header";
import { SkeletonList } from "../ui/skeleton";
import { MIN_ZOOM } from "./page-geometry";
import { PageList } from "./page-list";
import { usePageZoom } from "./use-page-zoom";

const SKELETON_PAGE_HEIGHT = 500;

interface DocumentViewerProps {
  title: string;
  content: ReportContent;
  /** Placed between the header and the pages. */
  children?: ReactNode;
}

/** A screen's header with the page position and a zoom button, above the pages of `content`. */
export function DocumentViewer({ title, content, children }: DocumentViewerProps): ReactElement {
  const { t } = useTranslation("reports");
  const { data: layout, error, refetch } = useReportLayout(content);
  const [pageIndex, setPageIndex] = useState(0);
  const pageZoom = usePageZoom();
  const isZoomed = pageZoom.zoom > MIN_ZOOM;
  const position = layout && t("preview.page", { pageNumber: pageIndex + 1, pageCount: layout.pages.length });

  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={[position, content.paper, LANGUAGE_NAMES[content.docLang]].filter(Boolean).join(" · ")}
        trailing={
          <IconButton
            icon={isZoomed ? "contract-outline" : "expand-outline"}
            label={t(isZoomed ? "preview.zoomOut" : "preview.zoomIn")}
            disabled={!layout}
            onPress={pageZoom.toggleZoom}
          />
        }
      />
      {children}
      {layout && <PageList layout={layout} pageZoom={pageZoom} onPageChange={setPageIndex} />}
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!layout && !error && <SkeletonList rowCount={2} rowHeight={SKELETON_PAGE_HEIGHT} />}
    </>
  );
}

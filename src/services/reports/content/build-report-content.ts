import type { Job } from "@/domain/job";
import type { ContentSection, ReportContent } from "@/domain/report/report-content";
import { countPhotos } from "@/domain/report/report-files";
import type { ReportOptions } from "@/domain/report/report-options";
import type { Company } from "@/domain/settings";
import { buildAcceptance } from "./build-acceptance";
import { buildSections, formatTotalTime } from "./build-sections";
import { getDocumentLocale, omitBlanks, type DocumentLocale, type ReportSource } from "./report-source";

type Fact = ReportContent["facts"][number];
type Tile = ReportContent["tiles"][number];

/** About one metre. */
const COORDINATE_DIGIT_COUNT = 5;

/** Uses a decimal point in every language, so that the text can be pasted into a map. */
function formatPin({ lat, lng }: Job): string | null {
  return lat === null || lng === null
    ? null
    : `${lat.toFixed(COORDINATE_DIGIT_COUNT)}, ${lng.toFixed(COORDINATE_DIGIT_COUNT)}`;
}

function buildCompany(company: Company, { t }: DocumentLocale): ReportContent["company"] {
  const { logoPath: path, logoWidth: width, logoHeight: height } = company;
  return {
    name: company.name,
    addressLines: omitBlanks(company.addressLines),
    contactLines: omitBlanks([company.phone, company.email, company.taxId && `${t("taxId")} ${company.taxId}`]),
    logo: path && width && height ? { path, width, height } : null,
  };
}

function createFacts(label: string, lines: (string | null | undefined)[]): Fact[] {
  const [value, ...details] = omitBlanks(lines);
  return value ? [{ label, value, details }] : [];
}

function buildDateFacts({ startAt, endAt }: Job, { t, formatDateRange, formatDate }: DocumentLocale): Fact[] {
  if (startAt && endAt) {
    return createFacts(t("facts.workPeriod"), [formatDateRange(startAt, endAt)]);
  }
  return [
    ...createFacts(t("facts.start"), [startAt && formatDate(startAt)]),
    ...createFacts(t("facts.end"), [endAt && formatDate(endAt)]),
  ];
}

function buildFacts({ job, customer }: ReportSource, locale: DocumentLocale): Fact[] {
  const customerLines = [customer?.name, customer?.contactPerson, customer?.address, customer?.phone];
  return [
    ...createFacts(locale.t("facts.customer"), customerLines),
    ...createFacts(locale.t("facts.site"), [job.siteAddress, formatPin(job)]),
    ...buildDateFacts(job, locale),
  ];
}

function buildTiles(
  { workItems, defects, timeEntries }: ReportSource,
  options: ReportOptions,
  sections: ContentSection[],
  { t }: DocumentLocale,
): Tile[] {
  const tiles: Tile[] = [];
  if (options.sections.includes("workItems") && workItems.length > 0) {
    const doneCount = workItems.filter((item) => item.done).length;
    const value = t("tiles.ratio", { doneCount, totalCount: workItems.length });
    tiles.push({ value, label: t("tiles.workItems"), isWarning: doneCount < workItems.length });
  }
  if (options.sections.includes("defects") && defects.length > 0) {
    const count = defects.filter((defect) => !defect.resolved).length;
    tiles.push({ value: String(count), label: t("tiles.openDefects", { count }), isWarning: count > 0 });
  }
  if (options.sections.includes("time") && timeEntries.length > 0) {
    tiles.push({ value: formatTotalTime(timeEntries), label: t("tiles.hours"), isWarning: false });
  }
  const photoCount = countPhotos(sections);
  // On its own, the number of photos summarises nothing.
  if (photoCount > 0 && tiles.length > 0) {
    tiles.push({ value: String(photoCount), label: t("tiles.photos", { count: photoCount }), isWarning: false });
  }
  return tiles;
}

/** Translates and formats everything that the report prints. `issuedAt` is an ISO 8601 instant. */
export function buildReportContent(
  source: ReportSource,
  options: ReportOptions,
  { reportNumber, issuedAt }: { reportNumber: string; issuedAt: string },
): ReportContent {
  const { type, paper, docLang, photoSize } = options;
  const locale = getDocumentLocale(docLang);
  const { t } = locale;
  const sections = buildSections(source, options, locale);
  const [site = null] = omitBlanks([source.job.siteAddress, formatPin(source.job)]);
  return {
    type,
    paper,
    docLang,
    photoSize,
    reportNumber,
    reportNumberLabel: t("reportNumber", { number: reportNumber }),
    typeName: t(`common:reportType.${type}`),
    title: source.job.title,
    date: locale.formatLongDate(issuedAt),
    customerName: source.customer?.name ?? null,
    pageNumberTemplate: t("pageNumber", { page: "{page}", pageCount: "{pageCount}" }),
    continuedLabel: t("continued"),
    company: buildCompany(source.company, locale),
    facts: buildFacts(source, locale),
    tiles: buildTiles(source, options, sections, locale),
    sections,
    acceptance: buildAcceptance(source, { type, site }, locale),
    signature: null,
  };
}

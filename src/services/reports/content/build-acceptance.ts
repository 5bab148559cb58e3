import type { Defect } from "@/domain/job";
import type { ReportType } from "@/domain/report";
import type { AcceptanceContent, AcceptanceWording } from "@/domain/report/report-content";
import { formatFixBy, sortDefects } from "./build-sections";
import { omitBlanks, type DocumentLocale, type ReportSource } from "./report-source";

type Declaration = Omit<
  AcceptanceContent,
  "unsignedStatus" | "notedDefectsHeading" | "site" | "suggestedSignerName" | "signerRole" | "contractor" | "disclaimer"
>;

type AcceptanceKind = "unreserved" | "reserved" | "remarked" | "noted";

function endSentence(text: string): string {
  return /[.!?…。]$/.test(text) ? text : `${text}.`;
}

/** The defect's own number comes last, because the list of reservations puts another number first. */
function describeDefect(defect: Defect, locale: DocumentLocale): string {
  const reference = locale.t("acceptance.defect", { number: defect.defectNumber });
  const description = omitBlanks([defect.location, defect.description]).join(" – ");
  return [...omitBlanks([description, formatFixBy(defect, locale)]).map(endSentence), reference].join(" ");
}

/** "Without reservations" is said only when the block lists nothing at all. */
function getAcceptanceKind(reservations: string[], notedDefects: string[]): AcceptanceKind {
  if (reservations.length > 0) {
    return "reserved";
  }
  return notedDefects.length > 0 ? "noted" : "unreserved";
}

/** Reservations come from the whole job, whichever sections the report includes. */
function buildHandoverDeclaration(source: ReportSource, hasSite: boolean, locale: DocumentLocale): Declaration {
  const { t } = locale;
  const openDefects = sortDefects(source.defects).filter((defect) => !defect.resolved);
  const reservations = [
    ...openDefects.filter((defect) => !defect.isOutOfScope).map((defect) => describeDefect(defect, locale)),
    ...source.workItems
      .filter((item) => !item.done)
      .map((item) => `${t("acceptance.outstandingWork")} ${endSentence(item.description.trim())}`),
  ];
  const notedDefects = openDefects
    .filter((defect) => defect.isOutOfScope)
    .map((defect) => describeDefect(defect, locale));
  const getWording = (kind: AcceptanceKind): AcceptanceWording => ({
    status: t(`acceptance.status.${kind}`),
    statement: `${t("acceptance.reviewed")} ${t(`acceptance.statement.${kind}`)}`,
    tone: kind === "reserved" || kind === "remarked" ? "warning" : "success",
  });
  const acceptanceKind = getAcceptanceKind(reservations, notedDefects);
  return {
    isPrinted: true,
    heading: t("acceptance.heading"),
    wordingWithoutRemarks: getWording(acceptanceKind),
    wordingWithRemarks: getWording(acceptanceKind === "reserved" ? "reserved" : "remarked"),
    reservations,
    notedDefects,
    remarksHeading: t("acceptance.remarks"),
    siteAndTimeHeading: t(hasSite ? "acceptance.siteAndTime" : "acceptance.time"),
  };
}

function buildConfirmation(hasSite: boolean, { t }: DocumentLocale): Declaration {
  const wording = {
    status: t("confirmation.status"),
    statement: t("confirmation.statement"),
    tone: "success",
  } as const;
  return {
    isPrinted: false,
    heading: t("confirmation.heading"),
    wordingWithoutRemarks: wording,
    wordingWithRemarks: wording,
    reservations: [],
    notedDefects: [],
    remarksHeading: t("confirmation.remarks"),
    siteAndTimeHeading: t(hasSite ? "confirmation.siteAndTime" : "confirmation.time"),
  };
}

export function buildAcceptance(
  source: ReportSource,
  { type, site }: { type: ReportType; site: string | null },
  locale: DocumentLocale,
): AcceptanceContent {
  const { t } = locale;
  const { customer, company } = source;
  const hasSite = site !== null;
  const contractor = {
    name: company.contractorName ?? "",
    role: omitBlanks([t("signature.contractor"), company.name]).join(" · "),
    signaturePath: company.contractorSignaturePath,
  };
  return {
    ...(type === "handover" ? buildHandoverDeclaration(source, hasSite, locale) : buildConfirmation(hasSite, locale)),
    unsignedStatus: t("acceptance.unsigned"),
    notedDefectsHeading: t("acceptance.notedDefects"),
    site,
    suggestedSignerName: customer?.contactPerson ?? "",
    signerRole: omitBlanks([t("signature.customer"), customer?.name]).join(" · "),
    contractor: contractor.name || contractor.signaturePath ? contractor : null,
    disclaimer: t("signature.disclaimer"),
  };
}

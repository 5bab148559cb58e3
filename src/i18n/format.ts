import type { Locale } from "date-fns";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { hu } from "date-fns/locale/hu";
import { ro } from "date-fns/locale/ro";
import { parseISO } from "date-fns/parseISO";
import type { LanguageCode } from "@/domain/language";
import { i18n } from "./i18n";

interface DatePatterns {
  locale: Locale;
  dayMonth: string;
  short: string;
  long: string;
  monthYear: string;
}

const DAY_FIRST_PATTERNS = { dayMonth: "d MMM", short: "d MMM yyyy", long: "d MMMM yyyy", monthYear: "LLLL yyyy" };

const DATE_PATTERNS: Record<LanguageCode, DatePatterns> = {
  en: { locale: enGB, ...DAY_FIRST_PATTERNS },
  // The French locale prints "do" as an ordinal only on the first of a month: "1er février".
  fr: { locale: fr, ...DAY_FIRST_PATTERNS, long: "do MMMM yyyy" },
  ro: { locale: ro, ...DAY_FIRST_PATTERNS },
  es: { locale: es, ...DAY_FIRST_PATTERNS, long: "d 'de' MMMM 'de' yyyy", monthYear: "LLLL 'de' yyyy" },
  de: { locale: de, dayMonth: "d. MMM", short: "d. MMM yyyy", long: "d. MMMM yyyy", monthYear: "LLLL yyyy" },
  hu: { locale: hu, dayMonth: "MMM d.", short: "yyyy. MMM d.", long: "yyyy. MMMM d.", monthYear: "yyyy. LLLL" },
};

/** Date parameters are ISO 8601 text: an instant, shown in the device's time zone, or a calendar date, shown as is. */
export interface Formatter {
  /** 10 Jan 2027 */
  formatDate(date: string): string;
  /** 10 January 2027 */
  formatLongDate(date: string): string;
  /** 10 Jan */
  formatDayMonth(date: string): string;
  /** January 2027 */
  formatMonthYear(date: string): string;
  /** 15:42 */
  formatTime(instant: string): string;
  /** 10 Jan 2027, 15:42 */
  formatDateTime(instant: string): string;
  /** Today, Yesterday, 5 Jan, or 5 Jan 2026 */
  formatRelativeDate(date: string): string;
  /** 8 Jan – 10 Jan 2027 */
  formatDateRange(start: string, end: string): string;
  formatNumber(value: number): string;
  /** 1.1 MB */
  formatByteLength(byteLength: number): string;
}

function createFormatter(language: LanguageCode): Formatter {
  const { locale, dayMonth, short, long, monthYear } = DATE_PATTERNS[language];
  const t = i18n.getFixedT(language, "common");
  // Constructed on first use: Intl constructors are slow on Hermes.
  let numberFormat: Intl.NumberFormat | undefined;
  const formatPattern = (date: string, pattern: string): string => format(parseISO(date), pattern, { locale });

  function formatNumber(value: number): string {
    numberFormat ??= new Intl.NumberFormat(language, { maximumFractionDigits: 6 });
    return numberFormat.format(value);
  }

  return {
    formatDate: (date) => formatPattern(date, short),
    formatLongDate: (date) => formatPattern(date, long),
    formatDayMonth: (date) => formatPattern(date, dayMonth),
    formatMonthYear: (date) => formatPattern(date, monthYear),
    formatTime: (instant) => formatPattern(instant, "HH:mm"),
    formatDateTime: (instant) => formatPattern(instant, `${short}, HH:mm`),
    formatRelativeDate(date) {
      const parsedDate = parseISO(date);
      if (isToday(parsedDate)) {
        return t("today");
      }
      if (isYesterday(parsedDate)) {
        return t("yesterday");
      }
      return formatPattern(date, isSameYear(parsedDate, new Date()) ? dayMonth : short);
    },
    formatDateRange(start, end) {
      if (isSameDay(parseISO(start), parseISO(end))) {
        return formatPattern(start, short);
      }
      if (!isSameYear(parseISO(start), parseISO(end))) {
        return `${formatPattern(start, short)} – ${formatPattern(end, short)}`;
      }
      const isYearFirst = short.startsWith("yyyy");
      return `${formatPattern(start, isYearFirst ? short : dayMonth)} – ${formatPattern(end, isYearFirst ? dayMonth : short)}`;
    },
    formatNumber,
    formatByteLength(byteLength) {
      const roundSize = (size: number): string => formatNumber(Number(size.toFixed(size < 10 ? 1 : 0)));
      if (byteLength >= 1e9) {
        return t("units.gigabytes", { size: roundSize(byteLength / 1e9) });
      }
      if (byteLength >= 1e6) {
        return t("units.megabytes", { size: roundSize(byteLength / 1e6) });
      }
      return t("units.kilobytes", { size: formatNumber(Math.ceil(byteLength / 1e3)) });
    },
  };
}

const formatters: Partial<Record<LanguageCode, Formatter>> = {};

export function getFormatter(language: LanguageCode): Formatter {
  return (formatters[language] ??= createFormatter(language));
}

/** Formats `minutes` as h:mm. */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}

/** Returns the calendar date of `date` in the device's time zone, as `yyyy-MM-dd`. */
export function toCalendarDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

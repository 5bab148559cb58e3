import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { validateDetails } from "@/domain/job-form/validation";
import { useCustomer } from "@/hooks/use-customers";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { useFormatter } from "@/hooks/use-language";
import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { useErrorText } from "./error-text";

function CustomerRow(): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const session = useJobFormSession();
  const customerId = useJobForm(({ form }) => form.details.customerId);
  const { data: customer, isLoading } = useCustomer(customerId);
  const placeholder = customerId !== null && isLoading ? t("common:loading") : t("details.addCustomer");
  return (
    <Row
      icon="person"
      iconTone={customer ? "info" : "muted"}
      title={customer?.name ?? placeholder}
      titleTone={customer ? "foreground" : "muted"}
      onPress={() => session.setSheet({ type: "customer" })}
    />
  );
}

function SiteRow(): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const address = useJobForm(({ form }) => form.details.siteAddress.trim());
  const hasPin = useJobForm(({ form }) => form.details.lat !== null);
  return (
    <Row
      icon="location"
      iconTone={address || hasPin ? "success" : "muted"}
      title={address || t("details.addSite")}
      titleTone={address ? "foreground" : "muted"}
      subtitle={hasPin ? t("site.pinSaved") : null}
      onPress={() => session.setSheet({ type: "site" })}
    />
  );
}

function DatesRow(): ReactElement {
  const { t } = useTranslation("editor");
  const formatter = useFormatter();
  const getErrorText = useErrorText();
  const session = useJobFormSession();
  const startAt = useJobForm(({ form }) => form.details.startAt);
  const endAt = useJobForm(({ form }) => form.details.endAt);
  const errorKey = useJobForm(({ form }) => validateDetails(form.details).dates);

  function formatDates(): string {
    if (startAt && endAt) {
      return formatter.formatDateRange(startAt, endAt);
    }
    if (startAt) {
      return t("dates.from", { date: formatter.formatDate(startAt) });
    }
    return endAt ? t("dates.until", { date: formatter.formatDate(endAt) }) : t("details.addDates");
  }

  const hasDates = startAt !== null || endAt !== null;
  const textTone = hasDates ? "foreground" : "muted";
  return (
    <Row
      icon="calendar"
      iconTone={hasDates ? "primary" : "muted"}
      title={formatDates()}
      titleTone={errorKey ? "danger" : textTone}
      subtitle={getErrorText(errorKey)}
      onPress={() => session.setSheet({ type: "dates" })}
    />
  );
}

export function DetailRows(): ReactElement {
  return (
    <RowGroup>
      <CustomerRow />
      <SiteRow />
      <DatesRow />
    </RowGroup>
  );
}

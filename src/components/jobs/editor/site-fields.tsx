import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { isBlank } from "@/domain/job-form/validation";
import { useCustomer } from "@/hooks/use-customers";
import { useGpsPinRequest } from "@/hooks/use-gps-pin";
import { useJobForm, useJobFormSession } from "@/hooks/use-job-form";
import { Banner } from "../../ui/banner";
import { IconButton } from "../../ui/button";
import { Card, RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { TextField } from "../../ui/text-field";
import { useUndoToast } from "./use-undo-toast";

/** Five decimals of a degree are about one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

function SavedPinRow({ lat, lng }: { lat: number; lng: number }): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  const showUndoToast = useUndoToast();

  function removePin(): void {
    session.updateDetails({ lat: null, lng: null });
    showUndoToast(t("site.pinRemoved"), () => session.updateDetails({ lat, lng }));
  }

  return (
    <Row
      icon="navigate"
      iconTone="success"
      title={t("site.pinSaved")}
      subtitle={`${lat.toFixed(COORDINATE_DECIMAL_COUNT)}, ${lng.toFixed(COORDINATE_DECIMAL_COUNT)}`}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="plain"
          tone="danger"
          label={t("site.removePin")}
          onPress={removePin}
        />
      }
    />
  );
}

export function SiteFields(): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const session = useJobFormSession();
  const { customerId, siteAddress, lat, lng } = useJobForm(({ form }) => form.details);
  const customerAddress = useCustomer(customerId).data?.address;
  const { start, isPending, failure, openSettings } = useGpsPinRequest((coordinates) =>
    session.updateDetails({ lat: coordinates.lat, lng: coordinates.lng }),
  );

  return (
    <>
      <RowGroup>
        <TextField
          multiline
          label={t("site.address")}
          placeholder={t("common:optional")}
          value={siteAddress}
          autoCapitalize="words"
          autoComplete="street-address"
          onChangeText={(text) => session.updateDetails({ siteAddress: text })}
        />
        {!!customerAddress && isBlank(siteAddress) && (
          <Row
            icon="person"
            iconTone="info"
            title={t("site.useCustomerAddress")}
            subtitle={customerAddress}
            hasChevron={false}
            onPress={() => session.updateDetails({ siteAddress: customerAddress })}
          />
        )}
      </RowGroup>
      <Card>
        {lat !== null && lng !== null ? (
          <SavedPinRow lat={lat} lng={lng} />
        ) : (
          <Row
            icon="navigate"
            iconTone="primary"
            title={isPending ? t("site.locating") : t("site.addPin")}
            subtitle={t("site.addPinHint")}
            trailing={isPending && <ActivityIndicator colorClassName="accent-muted" />}
            hasChevron={false}
            onPress={start}
          />
        )}
      </Card>
      {failure && (
        <Banner
          tone="warning"
          icon="navigate-circle"
          title={t(`site.${failure}.title`)}
          message={t(`site.${failure}.message`)}
          action={failure === "denied" ? { label: t("common:actions.openSettings"), onPress: openSettings } : undefined}
        />
      )}
    </>
  );
}

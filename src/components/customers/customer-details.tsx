import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { buildEmailUrl, buildPhoneUrl } from "@/domain/contact-links";
import type { Customer } from "@/domain/customer";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useDeviceServices } from "@/hooks/use-services";
import { showToast } from "@/store/toast-store";
import { RowGroup } from "../ui/card";
import { Chip } from "../ui/chip";
import { Row } from "../ui/row";
import { Text } from "../ui/text";
import { CustomerAvatar } from "./customer-avatar";

/** A longer name is set smaller, so that the contact details stay on screen. */
const MAX_TITLE_LENGTH = 36;

interface CustomerDetailsProps {
  customer: Customer;
  onEdit: () => void;
}

export function CustomerDetails({ customer, onEdit }: CustomerDetailsProps): ReactElement {
  const { t } = useTranslation("customers");
  const { system } = useDeviceServices();
  const { name, contactPerson, phone, email, address, externalRef } = customer;
  const phoneUrl = phone && buildPhoneUrl(phone);
  const emailUrl = email && buildEmailUrl(email);
  const openUrl = useAppMutation({
    mutationFn: (url: string) => system.openUrl(url),
    onError: () => showToast({ kind: "error", message: t("errors.cannotOpenLink") }),
  });

  return (
    <View className="gap-5">
      <View className="items-center gap-1 px-2">
        <CustomerAvatar name={name} size="hero" />
        <Text
          role="heading"
          variant={name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          className="mt-2.5 max-w-full text-center"
        >
          {name}
        </Text>
        {contactPerson !== null && (
          <Text tone="muted" className="max-w-full text-center">
            {contactPerson}
          </Text>
        )}
        {externalRef !== null && (
          <View className="mt-1.5 max-w-full">
            <Chip label={`${t("fields.externalRef")} ${externalRef}`} />
          </View>
        )}
      </View>
      <RowGroup>
        {phone !== null && (
          <Row
            icon="call"
            iconTone="success"
            title={phone}
            subtitle={phoneUrl ? t("page.call") : t("fields.phone")}
            onPress={phoneUrl ? () => openUrl.mutate(phoneUrl) : undefined}
          />
        )}
        {email !== null && (
          <Row
            icon="mail"
            iconTone="info"
            title={email}
            subtitle={emailUrl ? t("page.sendEmail") : t("fields.email")}
            onPress={emailUrl ? () => openUrl.mutate(emailUrl) : undefined}
          />
        )}
        {address !== null && <Row icon="location" iconTone="warning" title={address} subtitle={t("fields.address")} />}
        {phone === null && email === null && (
          <Row icon="add" iconTone="primary" title={t("page.addDetails")} titleTone="primary" onPress={onEdit} />
        )}
      </RowGroup>
    </View>
  );
}

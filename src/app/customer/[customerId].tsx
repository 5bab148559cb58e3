import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CustomerScreen } from "@/components/customers/customer-screen";

export default function CustomerRoute(): ReactElement {
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return <CustomerScreen customerId={customerId} />;
}

import { createContext, use } from "react";
import type { DeviceServices } from "@/device/device-services";
import type { ServiceContext } from "@/services/service-context";

export const DeviceServicesProvider = createContext<DeviceServices | null>(null);
export const ServiceContextProvider = createContext<ServiceContext | null>(null);

export function useDeviceServices(): DeviceServices {
  const device = use(DeviceServicesProvider);
  if (!device) {
    throw new Error("useDeviceServices was called outside AppProviders");
  }
  return device;
}

/** Returns null on the recovery screen, where no database is open. */
export function useOptionalServiceContext(): ServiceContext | null {
  return use(ServiceContextProvider);
}

export function useServiceContext(): ServiceContext {
  const context = useOptionalServiceContext();
  if (!context) {
    throw new Error("useServiceContext was called before start-up opened the database");
  }
  return context;
}

import type { Database } from "@/db/database";
import type { HeadlessDeviceServices } from "@/device/device-services";

/** The first parameter of every use case. A restore replaces it with a new object. */
export interface ServiceContext {
  device: HeadlessDeviceServices;
  database: Database;
  /** URI of the current `data-<n>` directory. Rows hold paths relative to it. */
  dataDirectory: string;
}

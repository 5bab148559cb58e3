import type { DeviceLocale } from "@/domain/settings";

export interface SystemService {
  /** In the user's order of preference. */
  getLocales(): DeviceLocale[];
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens a `tel:` or `mailto:` URL. */
  openUrl(url: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
}

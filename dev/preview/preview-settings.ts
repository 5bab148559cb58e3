import { BILLING_SCENARIOS } from "../billing.fake";

/** The first value of each setting is its default. */
export const SETTING_VALUES = {
  billing: BILLING_SCENARIOS,
  camera: ["granted", "denied"],
  location: ["granted", "denied"],
} as const;

export type SettingName = keyof typeof SETTING_VALUES;
export const SETTING_NAMES = Object.keys(SETTING_VALUES) as SettingName[];

export function getSetting<Name extends SettingName>(name: Name): (typeof SETTING_VALUES)[Name][number] {
  const values = SETTING_VALUES[name];
  return values.find((value) => value === localStorage.getItem(name)) ?? values[0];
}

/** Stores the settings that `parameters` names, such as `?camera=denied`. */
export function storeSettings(parameters: URLSearchParams): void {
  for (const name of SETTING_NAMES) {
    const value = parameters.get(name);
    if (value !== null) {
      localStorage.setItem(name, value);
    }
  }
}

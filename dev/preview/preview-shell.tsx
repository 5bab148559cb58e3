import { useState, type ReactElement } from "react";
import { getSetting, SETTING_NAMES, SETTING_VALUES } from "./preview-settings";

const ACTIONS = [
  { label: "Load demo data", url: "/?demo" },
  { label: "Force-quit", url: "/" },
  { label: "Lose key", url: "/?loseKey" },
  { label: "Reinstall", url: "/?reinstall" },
];

/** A phone-sized frame and the dev panel. The frame is an iframe, so that sheets and window sizes stay inside it. */
export function PreviewShell({ initialUrl }: { initialUrl: string }): ReactElement {
  const [launch, setLaunch] = useState({ url: initialUrl, count: 0 });
  return (
    <div className="preview-shell">
      <iframe key={launch.count} title="Jobseal" src={launch.url} />
      <aside className="preview-panel">
        <h1>Jobseal preview</h1>
        {SETTING_NAMES.map((name) => (
          <label key={name}>
            {name}
            <select
              defaultValue={getSetting(name)}
              onChange={(event) => localStorage.setItem(name, event.target.value)}
            >
              {SETTING_VALUES[name].map((value) => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        {ACTIONS.map(({ label, url }) => (
          <button key={label} type="button" onClick={() => setLaunch({ url, count: launch.count + 1 })}>
            {label}
          </button>
        ))}
      </aside>
    </div>
  );
}

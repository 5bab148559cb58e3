import { registerRootComponent } from "expo";
import { Root } from "@/root";
import { loadDemoData } from "../demo/load-demo-data";
import { SETTING_NAMES } from "./preview-settings";
import { createBrowserDevice, deleteBrowserKey } from "./stand-ins/browser-device";

const ACTION_NAMES = ["reinstall", "loseKey", "demo"];

/** Runs the actions that the parameters of `url` name, once, then starts the app. */
export async function startPreviewApp(url: URL): Promise<void> {
  const device = createBrowserDevice();
  const parameters = new URLSearchParams(url.search);
  [...ACTION_NAMES, ...SETTING_NAMES].forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, "", url);

  if (parameters.has("reinstall")) {
    await device.files.deleteDirectory(device.files.documentDirectory);
    await device.files.deleteDirectory(device.files.cacheDirectory);
    deleteBrowserKey();
  }
  if (parameters.has("demo")) {
    const notice = Object.assign(document.createElement("p"), {
      className: "preview-notice",
      textContent: "Loading demo data…",
    });
    document.getElementById("root")?.append(notice);
    await loadDemoData(device);
    notice.remove();
  }
  if (parameters.has("loseKey")) {
    deleteBrowserKey();
  }
  registerRootComponent(() => <Root device={device} />);
}

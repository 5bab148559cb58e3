import "./preview.css";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";
import type * as PreviewApp from "./preview-app";
import { storeSettings } from "./preview-settings";
import { PreviewShell } from "./preview-shell";

const MIN_SHELL_WIDTH = 720;
/** A reloaded page holds the lock for a moment after the new one has started. */
const LOCK_TIMEOUT_MS = 3000;

/** The browser's SQLite serves one tab only. The lock is held until the page closes. */
function acquireDatabaseLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request("database", { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => new Promise(() => resolve(true)))
      .catch(() => resolve(false));
  });
}

async function startPreview(): Promise<void> {
  const url = new URL(location.href);
  storeSettings(url.searchParams);

  if (window.top === window && window.innerWidth >= MIN_SHELL_WIDTH) {
    history.replaceState(null, "", "/");
    registerRootComponent(() => <PreviewShell initialUrl={url.href} />);
  } else if (await acquireDatabaseLock()) {
    // Skia's modules read CanvasKit when they load. With import(), the app would be a second bundle with stale CSS.
    await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
    const { startPreviewApp }: typeof PreviewApp = require("./preview-app");
    await startPreviewApp(url);
  } else {
    registerRootComponent(() => (
      <p className="preview-notice">The preview is open in another tab. Close that tab, then reload this one.</p>
    ));
  }
}

void startPreview();

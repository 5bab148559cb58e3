import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { AppState, View } from "react-native";
import { AppProviders } from "@/components/app/app-providers";
import { updateSettings } from "@/db/settings";
import { hideToast } from "@/store/toast-store";
import { addCleanup } from "./cleanup";
import { createTestContext } from "./test-context";

/** Tests read `html` from the element with this test id, and call `onSelect` on the date picker's. */
const DEVICE_COMPONENTS = {
  HtmlViewer: (props) => <View testID="html-viewer" {...props} />,
  DatePicker: (props) => <View testID="date-picker" {...props} />,
};

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** An unlocked install whose company prompt was skipped. Arrange data on it, then pass its device to `renderApp`. */
export async function createAppContext() {
  const context = await createTestContext();
  await context.database.runTransaction((transaction) =>
    updateSettings(transaction, { isCompanyPromptDismissed: true }),
  );
  return context;
}

/** Starts the whole app on `device`. The app opens its own connection, so a test's context stays usable. */
export async function renderApp(device, url = "/") {
  hideToast();
  let isAlive = true;
  // After a force-quit, nothing that the unmounting tree starts may reach the database.
  const guard =
    (call) =>
    (...parameters) =>
      isAlive ? call(...parameters) : new Promise(() => undefined);
  const sqlite = {
    async openConnection(...parameters) {
      const connection = await device.sqlite.openConnection(...parameters);
      connections.push(connection);
      return Object.fromEntries(Object.entries(connection).map(([name, call]) => [name, guard(call)]));
    },
  };
  const connections = [];
  const view = await render(
    <AppProviders device={{ ...device, ...DEVICE_COMPONENTS, sqlite }}>
      <ExpoRoot context={getMockContext("./src/app")} location={url} />
    </AppProviders>,
  );

  async function forceQuit() {
    if (isAlive) {
      isAlive = false;
      await Promise.all(connections.map((connection) => connection.close()));
      await view.unmount();
    }
  }
  addCleanup("test", forceQuit);
  return { forceQuit };
}

/** Waits for the enabled control with `name` and presses it. With several matches, the last is the one on top. */
export async function press(name, role = "button") {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(controls.at(-1));
}

export async function enterText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  await fireEvent.changeText(inputs.at(-1), text);
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

/** `state` is "background" or "active". */
export function setAppState(state) {
  return act(() => appStateListeners.forEach((listener) => listener(state)));
}

import "react-native-gesture-handler/jestSetup";
import "@shopify/flash-list/jestSetup";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// expo-router's testing library installs this mock, which is incomplete; the real module runs under Jest.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@shopify/react-native-skia", () =>
  require("@shopify/react-native-skia/lib/commonjs/mock").Mock(globalThis.CanvasKit),
);

// With a cold cache, opening a route transforms its modules while a query is waiting.
configure({ asyncUtilTimeout: 90_000 });

// The stand-ins do real I/O on real timers, so state updates arrive outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

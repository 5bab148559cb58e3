import { act, render, screen } from "@testing-library/react-native";
import { HtmlViewer } from "./html-viewer";

jest.mock("react-native-webview", () => {
  const { View } = require("react-native");
  return { WebView: (props) => <View testID="web-view" {...props} /> };
});

async function renderWebView() {
  await render(<HtmlViewer html="<p>" contentWidth={793} width={358} height={506} />);
  return screen.getByTestId("web-view");
}

test("scripts are disabled", async () => {
  expect(await renderWebView()).toHaveProp("javaScriptEnabled", false);
});

test.each([
  ["about:blank", true],
  ["https://example.com/", false],
])("navigation to %s is allowed: %s", async (url, expectedResult) => {
  const webView = await renderWebView();

  expect(webView.props.onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});

test("the web view is mounted again after its process ends", async () => {
  const webView = await renderWebView();

  await act(() => webView.props.onRenderProcessGone());

  expect(screen.getByTestId("web-view")).not.toBe(webView);
});

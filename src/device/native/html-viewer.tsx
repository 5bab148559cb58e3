import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { WebView } from "react-native-webview";
import type { HtmlViewerProps } from "../device-components";

/** The document's viewport meta tag scales it to the view's width. */
export function HtmlViewer({ html, width, height }: HtmlViewerProps): ReactElement {
  // The system may end the web process; the view then stays blank until it is mounted again.
  const [mountCount, setMountCount] = useState(0);
  const remount = (): void => setMountCount(mountCount + 1);

  return (
    <View style={{ width, height, pointerEvents: "none" }}>
      <WebView
        key={mountCount}
        source={{ html }}
        // A URL outside the whitelist would open in the browser, so allow all here and refuse below.
        originWhitelist={["*"]}
        onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
        javaScriptEnabled={false}
        startInLoadingState
        scrollEnabled={false}
        textZoom={100}
        dataDetectorTypes={["none"]}
        showsVerticalScrollIndicator={false}
        showsHorizontalScrollIndicator={false}
        onRenderProcessGone={remount}
        onContentProcessDidTerminate={remount}
      />
    </View>
  );
}

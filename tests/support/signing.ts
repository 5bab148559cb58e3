import { act, screen } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { enterText, press } from "./render-app";

/** Draws one stroke of `pointCount` points on the signature pad that is on screen. */
export async function drawSignature(pointCount = 30) {
  const getPoint = (index) => ({ x: 20 + index * 6, y: 90 + 40 * Math.sin(index / 2) });
  await act(async () => {
    const gesture = createGestureController("signature-pad");
    gesture.begin(getPoint(0));
    gesture.activate(getPoint(0));
    for (let index = 1; index < pointCount; index += 1) {
      gesture.update(getPoint(index));
    }
    gesture.end(getPoint(pointCount - 1));
    // scheduleOnRN delivers the stroke asynchronously.
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

/** From the builder's first step, previews the handover document, signs it, and waits for the Finalise step. */
export async function signHandover(signerName = "Alex Morgan") {
  await press("Preview");
  await press("Collect acceptance");
  await press("I accept the work", "checkbox");
  await enterText("Your name", signerName);
  await drawSignature();
  await press("Confirm");
  await screen.findByText(`Signed by ${signerName}`);
}

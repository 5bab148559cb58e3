import { render, screen, waitFor } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { Profiler } from "react";
import { getPhoto } from "@/db/photos";
import {
  arrangeViewerJob,
  dragOnPhoto,
  getViewerUrl,
  layoutViewer,
  openViewer,
  pinchPhoto,
  startDrag,
  tapPhoto,
} from "@tests/support/photo-viewer";
import { enterText, press } from "@tests/support/render-app";
import { AppProviders } from "../app/app-providers";

const ARROW = { type: "arrow", color: "red", start: { x: 0.25, y: 0.5 }, end: { x: 0.5, y: 0.5 } };
const LABEL = { type: "text", color: "red", position: { x: 0.5, y: 0.5 }, text: "Leak" };

describe("drawing", () => {
  test("a mark is saved as it is drawn, in the chosen colour", async () => {
    const { photo, expectStored } = await openViewer();
    await press("Circle");
    await press("Yellow", "radio");

    await dragOnPhoto(photo, [100, 75], [150, 100], [200, 150]);

    await expectStored({
      markup: [{ type: "circle", color: "yellow", start: { x: 0.25, y: 0.25 }, end: { x: 0.5, y: 0.5 } }],
    });
  });

  test("a mark drawn while zoomed in is stored in image coordinates", async () => {
    const { photo, expectStored } = await openViewer();
    await press("Rectangle");
    await pinchPhoto(photo, [400, 300], 4);

    await dragOnPhoto(photo, [0, 0], [200, 150]);

    await expectStored({ markup: [{ start: { x: 0.75, y: 0.75 }, end: { x: 0.875, y: 0.875 } }] });
  });

  test("a second finger drops the stroke that the first began", async () => {
    const { photo } = await openViewer();
    await press("Freehand");
    const drag = await startDrag(photo, [100, 100]);
    await drag.moveTo([150, 150]);

    await drag.moveTo([180, 180], 2);
    await drag.release();

    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  test("the finger that stays down after a pinch does not draw", async () => {
    const { photo } = await openViewer();
    await press("Arrow");
    const drag = await startDrag(photo, [100, 100]);
    await pinchPhoto(photo, [200, 150], 2);

    await drag.moveTo([150, 150]);
    await drag.release();

    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
  });

  test("without a tool a drag turns the page and draws nothing", async () => {
    const { photo, expectStored } = await openViewer();

    await dragOnPhoto(photo, [350, 150], [50, 150]);

    expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("New boiler");
    await expectStored({ markup: [] });
  });

  test("a drawing move renders nothing", async () => {
    const { context, photo } = await arrangeViewerJob();
    const onRender = jest.fn();
    await render(
      <Profiler id="app" onRender={onRender}>
        <AppProviders device={context.device}>
          <ExpoRoot context={getMockContext("./src/app")} location={getViewerUrl(photo)} />
        </AppProviders>
      </Profiler>,
    );
    await layoutViewer();
    await press("Freehand");
    await waitFor(() => expect(screen.container.queryAll((node) => node.props.source?.[0]?.uri)).toHaveLength(2));
    const drag = await startDrag(photo, [0, 0]);
    onRender.mockClear();

    for (let step = 1; step <= 50; step += 1) {
      await drag.moveTo([step * 5, step * 4]);
    }

    expect(onRender).not.toHaveBeenCalled();
    await drag.release();
    await waitFor(async () => expect((await getPhoto(context.database, photo.id)).markup[0].points).toHaveLength(51));
  });

  test("undo and redo are saved", async () => {
    const { photo, expectStored } = await openViewer();
    await press("Arrow");
    await dragOnPhoto(photo, [100, 150], [200, 150]);
    await expectStored({ markup: [ARROW] });

    await press("Undo");
    await expectStored({ markup: [] });

    await press("Redo");
    await expectStored({ markup: [ARROW] });
  });
});

describe("a tapped mark", () => {
  async function selectArrow() {
    const arranged = await openViewer({ markup: [ARROW] });
    await tapPhoto(arranged.photo, [150, 155]);
    await screen.findByRole("button", { name: "Delete mark" });
    return arranged;
  }

  test("moves with a drag", async () => {
    const { photo, expectStored } = await selectArrow();

    await dragOnPhoto(photo, [150, 150], [250, 75]);

    await expectStored({ markup: [{ start: { x: 0.5, y: 0.25 }, end: { x: 0.75, y: 0.25 } }] });
  });

  test("takes a new colour", async () => {
    const { expectStored } = await selectArrow();

    await press("Blue", "radio");

    await expectStored({ markup: [{ ...ARROW, color: "blue" }] });
  });

  test("can be deleted and brought back", async () => {
    const { expectStored } = await selectArrow();
    await press("Delete mark");
    await screen.findByText("Mark deleted");
    await expectStored({ markup: [] });

    await press("Undo");

    await expectStored({ markup: [ARROW] });
  });
});

describe("text", () => {
  test("is added where the user taps", async () => {
    const { photo, expectStored } = await openViewer();
    await press("Text");
    await tapPhoto(photo, [0, 0]);

    await enterText("Text on the photo", " Cracked  tile ");
    await press("Done");

    await expectStored({ markup: [{ type: "text", text: "Cracked tile", position: { x: 0, y: 0 } }] });
  });

  test("keeps an edit when its sheet is dismissed", async () => {
    const { photo, expectStored } = await openViewer({ markup: [LABEL] });
    await tapPhoto(photo, [210, 160]);
    await press("Edit text");

    await enterText("Text on the photo", "Slow leak");
    await press("Close");

    await expectStored({ markup: [{ ...LABEL, text: "Slow leak" }] });
  });

  test("with a character that cannot be drawn is refused", async () => {
    const { photo } = await openViewer();
    await press("Text");
    await tapPhoto(photo, [200, 150]);

    await enterText("Text on the photo", "Hot 🔥");

    expect(screen.getByRole("alert")).toHaveTextContent("These characters can’t be drawn on a photo: 🔥");
    expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
  });
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createGestureController } from "react-native-gesture-handler/jest-utils";
import { getPhoto } from "@/db/photos";
import { yieldToEventLoop } from "@/domain/async";
import { createTestJob, createTestPhoto } from "./fixtures";
import { createAppContext, renderApp } from "./render-app";

/** A 4:3 photo fills it exactly, so the view point (200, 150) is the image point (0.5, 0.5). */
const VIEW_LAYOUT = { x: 0, y: 0, width: 400, height: 300 };

export function getViewerUrl(photo) {
  return `/job/${photo.jobId}/photo/${photo.id}`;
}

/** The viewer mounts its pages once it knows its size. */
export async function layoutViewer() {
  await fireEvent(await screen.findByTestId("photo-canvas"), "layout", { nativeEvent: { layout: VIEW_LAYOUT } });
}

export async function renderViewer(device, photo) {
  const app = await renderApp(device, getViewerUrl(photo));
  await layoutViewer();
  return app;
}

/** A job with two photos; `fields` apply to the first. */
export async function arrangeViewerJob(fields = {}) {
  const context = await createAppContext();
  const job = await createTestJob(context);
  const photo = await createTestPhoto(context, job.id, { width: 1600, height: 1200, ...fields });
  const secondPhoto = await createTestPhoto(context, job.id, { name: "boiler-after", note: "New boiler" });
  const expectStored = (expected) =>
    waitFor(async () => expect(await getPhoto(context.database, photo.id)).toMatchObject(expected));
  return { context, photo, secondPhoto, expectStored };
}

export async function openViewer(fields) {
  const arranged = await arrangeViewerJob(fields);
  await renderViewer(arranged.context.device, arranged.photo);
  return arranged;
}

/** Puts a finger on `photo` at `[x, y]`, in view points. */
export async function startDrag(photo, [startX, startY]) {
  const gesture = createGestureController(`${photo.id}-drag`);
  let event = { x: startX, y: startY, translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
  let isActive = false;
  await act(async () => gesture.begin(event));
  return {
    moveTo([x, y], numberOfPointers = 1) {
      event = { ...event, x, y, translationX: x - startX, translationY: y - startY, numberOfPointers };
      return act(async () => {
        if (!isActive) {
          isActive = true;
          gesture.activate(event);
        }
        gesture.update(event);
      });
    },
    release: () =>
      act(async () => {
        gesture.end(event);
        // The result reaches the JavaScript thread in a later task.
        await yieldToEventLoop();
      }),
  };
}

export async function dragOnPhoto(photo, start, ...points) {
  const drag = await startDrag(photo, start);
  for (const point of points) {
    await drag.moveTo(point);
  }
  await drag.release();
}

export function tapPhoto(photo, [x, y]) {
  const gesture = createGestureController(`${photo.id}-tap`);
  return act(async () => {
    gesture.begin({ x, y });
    gesture.activate({ x, y });
    gesture.end({ x, y });
  });
}

export function pinchPhoto(photo, [focalX, focalY], scale) {
  const gesture = createGestureController(`${photo.id}-pinch`);
  const event = { focalX, focalY, scale, numberOfPointers: 2 };
  return act(async () => {
    gesture.begin(event);
    gesture.activate({ ...event, scale: 1 });
    gesture.update(event);
    gesture.end(event);
  });
}

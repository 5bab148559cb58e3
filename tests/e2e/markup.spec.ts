import { expect, test } from "@tests/support/preview-test";
import { readPdfImages } from "@tests/support/read-pdf";
import { createGreyJpeg, decodeImage, findRedMarkCenter } from "@tests/support/read-pixels";

/** Where the tests draw, as fractions of the photo. */
const MARK_CENTER = { x: 0.6, y: 0.5 };
const EXPECTED_CENTER = { x: expect.closeTo(MARK_CENTER.x, 2), y: expect.closeTo(MARK_CENTER.y, 2) };

/** Imports a grey photo into a new job and opens it. Returns the page position of `MARK_CENTER` before any zoom. */
async function openGreyPhoto(preview, page, width, height) {
  await preview.open("/?billing=owned");
  await preview.press("Skip for now");
  await preview.press("New job");
  await preview.enterText("Title", "Crack survey");
  await preview.press("Create job");
  const file = { name: "wall.jpg", mimeType: "image/jpeg", buffer: await createGreyJpeg(width, height) };
  await preview.chooseFiles(() => preview.press("Import photos"), [file]);
  await preview.press(/^Photo 1/);
  await preview.press("Circle");
  const box = await page.getByTestId("photo-canvas").boundingBox();
  const scale = Math.min(box.width / width, box.height / height);
  return {
    x: box.x + box.width / 2 + (MARK_CENTER.x - 0.5) * width * scale,
    y: box.y + box.height / 2 + (MARK_CENTER.y - 0.5) * height * scale,
  };
}

async function drawAround(page, { x, y }) {
  await page.mouse.move(x - 40, y - 40);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 40, { steps: 10 });
  await page.mouse.up();
}

async function toggleZoom(page, { x, y }) {
  await page.mouse.dblclick(x, y);
  // The zoom animation has no observable end.
  await page.waitForTimeout(1000);
}

async function findMarkInViewer(page) {
  return findRedMarkCenter(await decodeImage(await page.getByTestId("photo-canvas").screenshot()));
}

async function findMarkInThumbnail(preview) {
  const bytes = await preview
    .getControl(/^Photo 1.*marked up/)
    .locator("img")
    .last()
    .evaluate(async (image) => [...new Uint8Array(await (await fetch(image.src)).arrayBuffer())]);
  return findRedMarkCenter(await decodeImage(Buffer.from(bytes)));
}

async function findMarkInPdf(preview) {
  await preview.press("Report");
  await preview.press(/Photo report/, "radio");
  await preview.press("Preview");
  const pdf = await preview.receiveSharedFile(() => preview.press("Finalise"));
  const [image] = await readPdfImages(pdf.bytes);
  return findRedMarkCenter(image);
}

for (const [format, width, height] of [
  ["portrait", 1920, 2560],
  ["landscape", 2560, 1920],
  ["panorama", 2560, 640],
]) {
  test(`a mark drawn while zoomed in on a ${format} photo is on the same spot in the viewer, thumbnail and PDF`, async ({
    preview,
    page,
  }) => {
    const point = await openGreyPhoto(preview, page, width, height);

    await toggleZoom(page, point);
    await drawAround(page, point);
    await toggleZoom(page, point);

    await expect.poll(() => findMarkInViewer(page)).toEqual(EXPECTED_CENTER);
    await preview.press("Back");
    await expect.poll(() => findMarkInThumbnail(preview)).toEqual(EXPECTED_CENTER);
    expect(await findMarkInPdf(preview)).toEqual(EXPECTED_CENTER);
  });
}

test("two fingers zoom without drawing while a tool is selected", async ({ preview, page }) => {
  const { x, y } = await openGreyPhoto(preview, page, 2560, 1920);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: offsets.map((dx, id) => ({ id, x: x + dx, y })) });

  await sendTouches("touchStart", [-10]);
  await sendTouches("touchMove", [-30]);
  await sendTouches("touchStart", [-30, 30]);
  for (let offset = 35; offset <= 120; offset += 5) {
    await sendTouches("touchMove", [-offset, offset]);
  }
  await sendTouches("touchEnd", []);

  // The landscape photo now covers the black bar above it.
  const readTopLeftPixel = async () => (await decodeImage(await page.getByTestId("photo-canvas").screenshot())).data[0];
  await expect.poll(readTopLeftPixel).toBe(0x80);
  await expect(preview.getControl("Undo")).toBeDisabled();
});

test("a swipe without a tool shows the next photo", async ({ preview, page }) => {
  await preview.open("/?demo");
  await preview.press(/Boiler swap/);
  await preview.press(/^Photo 3/);

  await preview.drawStroke(page.getByTestId("photo-canvas"), [
    [0.9, 0.5],
    [0.2, 0.5],
  ]);

  await expect(preview.getText("4 of 6")).toBeVisible();
});

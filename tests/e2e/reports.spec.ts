import { expect, test } from "@tests/support/preview-test";
import { readPdfText } from "@tests/support/read-pdf";

test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

async function openHandoverPreview(preview) {
  await preview.open("/?demo");
  await preview.press(/Boiler swap/);
  await preview.press("Report");
  await preview.press("Preview");
}

/** Drags a finger up and down across `box`, which scrolls a page that is not prevented from scrolling. */
async function drawZigzagByTouch(page, box) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getPoint = (index) => ({ x: box.x + 30 + index * 4, y: box.y + 100 + 70 * Math.sin(index / 5) });
  await dispatchTouch("touchStart", [getPoint(0)]);
  for (let index = 1; index <= 40; index += 1) {
    await dispatchTouch("touchMove", [getPoint(index)]);
  }
  await dispatchTouch("touchEnd", []);
}

test("the preview follows the scrolled page, and stays on it when zoomed", async ({ preview, page }) => {
  await openHandoverPreview(preview);
  await expect(preview.getText(/^Page 1 of 4/)).toBeVisible();

  await page.getByTestId("report-pages").evaluate((list) => (list.scrollTop = list.scrollHeight / 2));
  await expect(preview.getText(/^Page 3 of 4/)).toBeVisible();
  await preview.press("Zoom in");

  const thirdPage = page.getByRole("group", { name: "Page 3 of 4" });
  await expect(thirdPage).toHaveCSS("width", "576px");
  await expect(thirdPage).toBeInViewport({ ratio: 0.1 });
  await expect(preview.getText(/^Page 3 of 4/)).toBeVisible();
});

test("a finger on the pad signs without moving it, and the PDF has the preview's pages", async ({ preview, page }) => {
  await openHandoverPreview(preview);
  await expect(preview.getText(/^Page 1 of 4/)).toBeVisible();
  await preview.press("Collect acceptance");
  await preview.press("I accept the work", "checkbox");
  await preview.getText(/not a qualified electronic signature/).scrollIntoViewIfNeeded();
  const pad = preview.getControl("Signature pad", "img");
  const padBox = await pad.boundingBox();

  await drawZigzagByTouch(page, padBox);

  await expect(preview.getControl("Confirm")).toBeEnabled();
  expect(await pad.boundingBox()).toEqual(padBox);
  await preview.press("Confirm");
  const pdf = await preview.receiveSharedFile(() => preview.press("Finalise"));
  expect((await readPdfText(pdf.bytes)).pages).toHaveLength(4);
});

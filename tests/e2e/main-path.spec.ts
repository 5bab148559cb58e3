import { join } from "node:path";
import { expect, test } from "@tests/support/preview-test";
import { readPdfImages, readPdfText } from "@tests/support/read-pdf";

const SIGNATURE_POINTS = [
  [0.1, 0.6],
  [0.25, 0.3],
  [0.4, 0.6],
  [0.6, 0.35],
  [0.85, 0.55],
];

async function createQuickJob(preview) {
  await preview.press("New job");
  await preview.enterText("Title", "Boiler swap");
  await preview.press("Create job");
}

async function takePhoto(preview, name) {
  await preview.press("Take photo");
  await preview.shootDemoPhoto(name);
}

async function signAndFinalise(preview) {
  await preview.press("Report");
  await preview.press("Preview");
  await preview.press("Collect acceptance");
  await preview.press("I accept the work", "checkbox");
  await preview.enterText("Your name", "Alex Morgan");
  await preview.drawStroke(preview.getControl("Signature pad", "img"), SIGNATURE_POINTS);
  await preview.press("Confirm");
  return preview.receiveSharedFile(() => preview.press("Finalise"));
}

/** The demo photos contain no pure markup blue (#0A84FF). */
function hasMarkupBlue({ data, channels }) {
  return data.some(
    (red, index) => index % channels === 0 && red < 50 && data[index + 1] < 160 && data[index + 2] > 225,
  );
}

test("a new user goes from photos to a signed PDF that stays fixed", async ({ preview, page }) => {
  await preview.open("/");
  await preview.enterText("Company name", "Northgate Heating Ltd");
  await preview.press("Save");
  await createQuickJob(preview);
  await takePhoto(preview, "wall-crack");
  await preview.getControl(/^Photo 1/).waitFor();
  await preview.chooseFiles(
    () => preview.press("Import photos"),
    join(__dirname, "../../dev/demo/photos/radiator.jpg"),
  );
  await preview.getControl(/^Photo 2/).waitFor();

  await preview.press(/^Photo 1/);
  await preview.enterText("Note", "Crack by the flue");
  await preview.press("Arrow");
  await preview.press("Blue", "radio");
  await preview.drawStroke(page.getByTestId("photo-canvas"), [
    [0.35, 0.7],
    [0.55, 0.45],
  ]);
  await preview.press("Back");
  const sharedFile = await signAndFinalise(preview);

  await test.step("the PDF has the company, the note and the signer", async () => {
    const { text } = await readPdfText(sharedFile.bytes);
    expect(text).toMatch(/Northgate Heating Ltd.*Crack by the flue.*Alex Morgan/);
  });

  await test.step("the PDF has the marked photo, the plain photo and the signature", async () => {
    const images = await readPdfImages(sharedFile.bytes);
    expect(images.map(hasMarkupBlue)).toEqual([true, false, false]);
  });

  await test.step("Share again returns the same bytes after an edit and a restart", async () => {
    await preview.press("Done");
    await expect(page).toHaveURL(/\/job\/[^/]+$/);
    await preview.open("/");
    await preview.press(/Boiler swap/);
    await preview.enterText("Job title", "Renamed job");
    await preview.press("Back");
    await preview.getControl(/^Renamed job/).waitFor();
    await preview.press("Archive", "tab");
    await preview.press(/^Boiler swap/);
    const sharedAgain = await preview.receiveSharedFile(() => preview.press("Share again"));
    expect(sharedAgain.bytes.equals(sharedFile.bytes)).toBe(true);
  });
});

test("a signed quick job with two photos reaches the share sheet in at most 12 taps", async ({ preview }) => {
  await preview.open("/");
  await preview.press("Skip for now");
  let tapCount = 0;
  const countingPreview = {
    ...preview,
    press(name, role) {
      tapCount += 1;
      return preview.press(name, role);
    },
  };

  await createQuickJob(countingPreview);
  await takePhoto(countingPreview, "boiler-before");
  await takePhoto(countingPreview, "boiler-after");
  await signAndFinalise(countingPreview);

  expect(tapCount).toBeLessThanOrEqual(12);
});

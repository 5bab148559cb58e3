import { createTestJob, createTestPhoto } from "@tests/support/fixtures";
import { createAppContext, press, renderApp } from "@tests/support/render-app";
import { findPreviewHtml } from "@tests/support/report-flow";

function getPosition(html, pattern) {
  const [, left, top] = html.match(new RegExp(pattern.replace("POSITION", 'left:([\\d.]+)px;top:([\\d.]+)px[^"]*')));
  return { left: Number(left), top: Number(top) };
}

test("a pair is previewed side by side, labelled in the document language", async () => {
  const context = await createAppContext();
  const job = await createTestJob(context);
  await createTestPhoto(context, job.id, { name: "boiler-before" });
  await createTestPhoto(context, job.id, { name: "boiler-after" });
  await renderApp(context.device, `/job/${job.id}`);
  await press("Select");
  await press("Photo 1", "checkbox");
  await press("Photo 2", "checkbox");
  await press("Pair");
  await press("Pair photos");

  await press("Report");
  await press(/Photo report/, "radio");
  await press(/Document language/);
  await press("Français", "radio");
  await press("Preview");

  const html = await findPreviewHtml();
  const beforeLabel = getPosition(html, 'style="POSITION">Avant<');
  const afterLabel = getPosition(html, 'style="POSITION">Après<');
  const beforePhoto = getPosition(html, 'alt="Photo 1" style="POSITION"');
  const afterPhoto = getPosition(html, 'alt="Photo 2" style="POSITION"');
  expect(afterPhoto.top).toBe(beforePhoto.top);
  expect(afterPhoto.left).toBeGreaterThan(beforePhoto.left);
  expect([beforeLabel.left, afterLabel.left]).toEqual([beforePhoto.left, afterPhoto.left]);
});

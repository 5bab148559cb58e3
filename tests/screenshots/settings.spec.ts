import sharp from "sharp";
import { test } from "@tests/support/preview-test";

const WORDMARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="300">
  <path d="M150 30C100 110 60 150 60 190a90 85 0 0 0 180 0c0-40-40-80-90-160z" fill="#1D5FD0"/>
  <text x="280" y="200" font-family="sans-serif" font-size="108" font-weight="bold" fill="#14213D">Northgate</text>
</svg>`;

async function chooseLogo(preview) {
  const buffer = await sharp(Buffer.from(WORDMARK_SVG)).png().toBuffer();
  await preview.chooseFiles(
    () => preview.press(preview.t("settings:company.addLogo")),
    [{ name: "logo.png", mimeType: "image/png", buffer }],
  );
  await preview.getText(preview.t("settings:company.changeLogo")).waitFor();
}

test("first-launch prompt", async ({ preview }) => {
  const { t } = preview;
  await preview.open("/");
  await preview.getText(t("settings:prompt.title")).waitFor();
  await preview.saveScreenshot("settings-prompt");

  await preview.enterText(t("settings:company.fields.email"), "office");
  await preview.press(t("common:actions.save"));
  await preview.saveScreenshot("settings-prompt-errors");

  await preview.enterText(t("settings:company.fields.name"), "Northgate Heating Ltd");
  await preview.enterText(t("settings:company.fields.email"), "office@northgate.example");
  await chooseLogo(preview);
  await preview.saveScreenshot("settings-prompt-filled");

  await preview.press(t("settings:prompt.skip"));
  await preview.press(t("common:tabs.settings"), "tab");
  await preview.saveScreenshot("settings-no-company");

  await preview.press(new RegExp(t("settings:company.cardEmpty")));
  await preview.saveScreenshot("settings-company-empty");
});

test("settings, company and about", async ({ preview, page }) => {
  const { t } = preview;
  await preview.open("/settings?demo");
  await preview.press(/Northgate Heating/);
  await preview.saveScreenshot("settings-company");

  await preview.press(t("settings:company.addSignature"));
  await preview.saveScreenshot("settings-signature-empty");
  await preview.drawStroke(preview.getControl(t("settings:company.signaturePad"), "img"), [
    [0.3, 0.2],
    [0.12, 0.35],
    [0.3, 0.5],
    [0.15, 0.68],
    [0.45, 0.3],
    [0.45, 0.62],
    [0.6, 0.42],
    [0.64, 0.6],
    [0.88, 0.4],
  ]);
  await preview.saveScreenshot("settings-signature");
  await preview.press(t("settings:company.useSignature"));
  await preview.getText(t("settings:company.changeSignature")).waitFor();
  await preview.getText(t("settings:company.contractorHint")).scrollIntoViewIfNeeded();
  await preview.saveScreenshot("settings-company-signed");

  await preview.press(t("common:actions.back"));
  await preview.saveScreenshot("settings-company-discard");
  await preview.press(t("common:actions.cancel"));
  await preview.press(t("common:actions.save"));
  await preview.getText(t("settings:company.saved")).waitFor({ state: "visible" });
  await preview.getText(t("settings:company.saved")).waitFor({ state: "hidden" });
  await preview.saveScreenshot("settings-main");

  await preview.press(new RegExp(t("settings:appLanguage")));
  await preview.saveScreenshot("settings-language");
  await page.keyboard.press("Escape");

  await preview.press(new RegExp(t("settings:about.title")));
  await preview.saveScreenshot("settings-about");
  await preview.press(t("settings:licences.title"));
  await preview.getText(t("settings:licences.intro")).waitFor();
  await preview.saveScreenshot("settings-licences");
  await preview.press(/@babel\/runtime/);
  await preview.saveScreenshot("settings-licence-text");
});

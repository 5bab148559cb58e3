const PASSWORD = "site2024!";

/** A fresh install is locked until the store answers. The form has read the entitlement once it shows the size. */
export async function waitForUnlockedForm(preview) {
  await preview.getText(preview.t("backup:create.measuring")).waitFor({ state: "hidden" });
  await preview.getText(preview.t("backup:create.lockedTitle")).waitFor({ state: "hidden" });
}

export async function enterNewPassword(preview, repeatedPassword = PASSWORD) {
  await preview.enterText(preview.t("backup:password.newLabel", { minLength: 8 }), PASSWORD);
  await preview.enterText(preview.t("backup:password.repeatLabel"), repeatedPassword);
}

export function chooseFile(preview, labelKey, { name, bytes }) {
  const file = { name, buffer: bytes, mimeType: "application/octet-stream" };
  return preview.chooseFiles(() => preview.press(preview.t(labelKey)), file);
}

export async function submitPassword(preview, password = PASSWORD) {
  await preview.enterText(preview.t("backup:password.label"), password);
  await preview.press(preview.t("backup:open.action"));
}

export async function confirmRestore(preview) {
  await preview.press(preview.t("backup:restore.action"));
  await preview.press(preview.t("backup:restore.confirm"));
}

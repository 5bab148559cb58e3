const PASSWORD = "site2024!";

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

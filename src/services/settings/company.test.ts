import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { getCompany } from "@/db/company";
import { expectConsistentStorage, FAULT_MODES, runWithEveryFault } from "@tests/support/faults";
import { createTestContext } from "@tests/support/test-context";
import { getStoredFileUri } from "../storage/stored-files";
import { saveCompany } from "./company";
import { pickLogo, prepareSignature } from "./company-images";

const FIELDS = { name: "Northgate Heating", address: "", taxId: "", phone: "", email: "", contractorName: "" };

function createTransparentPng(width, height) {
  return sharp({ create: { width, height, channels: 4, background: "#00000000" } })
    .png()
    .toBuffer();
}

async function pickLogoFile(device, bytes) {
  const path = join(device.rootPath, "picked.png");
  await writeFile(path, bytes);
  device.script.libraryPaths = [path];
  return pickLogo(device);
}

async function saveCompanyWithImages(context, name, logoWidth) {
  const logo = await pickLogoFile(context.device, await createTransparentPng(logoWidth, 20));
  const signature = await prepareSignature(context.device, await createTransparentPng(40, 10));
  await saveCompany(context, { fields: { ...FIELDS, name }, logo, signature });
}

test("text is trimmed, empty address lines are dropped and empty fields become null", async () => {
  const context = await createTestContext();

  await saveCompany(context, {
    fields: { ...FIELDS, name: " Kőműves & Fiai ", address: "Fő utca 1. \r\n\n Győr\n", phone: "  " },
  });

  expect(await getCompany(context.database)).toMatchObject({
    name: "Kőműves & Fiai",
    addressLines: ["Fő utca 1.", "Győr"],
    phone: null,
  });
});

test.each([
  ["nameRequired", { name: "  " }],
  ["tooLong", { taxId: "1".repeat(121) }],
  ["tooLong", { address: "a".repeat(121) }],
  ["tooManyLines", { address: "1\n2\n3\n4\n5\n6" }],
  ["emailInvalid", { email: "office" }],
])("an invalid field is refused with %s", async (errorName, fields) => {
  const context = await createTestContext();

  await expect(saveCompany(context, { fields: { ...FIELDS, ...fields } })).rejects.toMatchObject({
    messageKey: `settings:company.errors.${errorName}`,
  });
});

test("an email address may have accented letters", async () => {
  const context = await createTestContext();

  await saveCompany(context, { fields: { ...FIELDS, email: "büro@müller.example" } });

  expect((await getCompany(context.database)).email).toBe("büro@müller.example");
});

test("a large logo is scaled down with its aspect ratio and transparency", async () => {
  const context = await createTestContext();
  const logo = await pickLogoFile(context.device, await createTransparentPng(2400, 600));

  await saveCompany(context, { fields: FIELDS, logo });

  const company = await getCompany(context.database);
  const storedLogo = sharp(await context.device.files.readBytes(getStoredFileUri(context, company.logoPath)));
  expect(company).toMatchObject({ logoWidth: 600, logoHeight: 150 });
  expect(await storedLogo.stats()).toMatchObject({ isOpaque: false });
});

test("a file that is not an image is refused as a logo", async () => {
  const { device } = await createTestContext();

  await expect(pickLogoFile(device, "plain text")).rejects.toMatchObject({
    messageKey: "settings:company.errors.logoUnreadable",
  });
});

test("saving only text keeps the logo and signature", async () => {
  const context = await createTestContext();
  await saveCompanyWithImages(context, "Old name", 30);
  const previousCompany = await getCompany(context.database);

  await saveCompany(context, { fields: FIELDS });

  expect(await getCompany(context.database)).toEqual({ ...previousCompany, name: "Northgate Heating" });
  await expectConsistentStorage(context);
});

test("removing the logo and signature deletes their files", async () => {
  const context = await createTestContext();
  await saveCompanyWithImages(context, "Old name", 30);

  await saveCompany(context, { fields: FIELDS, logo: null, signature: null });

  expect(await getCompany(context.database)).toMatchObject({
    logoPath: null,
    logoWidth: null,
    contractorSignaturePath: null,
  });
  await expectConsistentStorage(context);
});

test.each(FAULT_MODES)("replacing the logo is atomic when any write meets a %s fault", (mode) =>
  runWithEveryFault(mode, {
    arrange: (context) => saveCompanyWithImages(context, "Old name", 30),
    act: (context) => saveCompanyWithImages(context, "New name", 60),
    async verify(context, { status }) {
      const { name, logoWidth } = await getCompany(context.database);
      const [before, after] = [
        { name: "Old name", logoWidth: 30 },
        { name: "New name", logoWidth: 60 },
      ];
      const expectedStates = { resolved: [after], rejected: [before], killed: [before, after] }[status];
      expect(expectedStates).toContainEqual({ name, logoWidth });
    },
  }),
);

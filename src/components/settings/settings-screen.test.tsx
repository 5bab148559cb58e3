import { screen, waitFor } from "@testing-library/react-native";
import { getCompany } from "@/db/company";
import { getSettings } from "@/db/settings";
import { createAppContext, enterText, press, renderApp, waitUntilGone } from "@tests/support/render-app";
import { drawSignature } from "@tests/support/signing";
import { createTestContext, createTestDevice, getDemoPhotoPath } from "@tests/support/test-context";

async function openSettings() {
  const context = await createAppContext();
  const app = await renderApp(context.device, "/settings");
  return { ...context, ...app };
}

async function openCompanyForm() {
  const context = await openSettings();
  await press(/Add your company/);
  await enterText("Company name", "Northgate Heating");
  return context;
}

describe("languages", () => {
  test("a new app language applies at once and leaves the report language", async () => {
    await openSettings();

    await press(/App language/);
    await press("Deutsch", "radio");

    expect(await screen.findByRole("tab", { name: "Einstellungen" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Berichtssprache.*English/ })).toBeOnTheScreen();
  });

  test("the app language survives a restart", async () => {
    const { device, forceQuit } = await openSettings();
    await press(/App language/);
    await press("Magyar", "radio");
    await screen.findByText("Nyelv és jelentések");

    await forceQuit();
    await renderApp(device, "/settings");

    expect(await screen.findByText("Nyelv és jelentések")).toBeOnTheScreen();
  });

  test("the report language and paper are stored without changing the app language", async () => {
    const { database } = await openSettings();

    await press("Letter", "radio");
    await press(/Report language/);
    await press("Français", "radio");

    expect(await screen.findByRole("button", { name: /Report language.*Français/ })).toBeOnTheScreen();
    expect(await getCompany(database)).toMatchObject({ defaultDocLang: "fr", defaultPaper: "Letter" });
  });

  test("a first launch follows the device's language and region", async () => {
    const device = await createTestDevice();
    device.script.locales = [{ languageCode: "es", regionCode: "MX" }];

    await renderApp(device, "/settings");

    expect(await screen.findByRole("button", { name: /Idioma de informes.*Español/ })).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Letter" })).toBeChecked();
  });
});

describe("company profile", () => {
  test("saving stores the text, logo and signature and returns to Settings", async () => {
    const { device, database } = await openCompanyForm();
    device.script.libraryPaths = [getDemoPhotoPath("radiator")];
    await press(/Add logo/);
    await screen.findByText("Change logo");
    await press(/Add signature/);
    await screen.findByLabelText("Signature pad");
    await drawSignature();
    await press("Use this signature");
    await screen.findByText("Sign again");

    await press("Save");

    expect(await screen.findByRole("button", { name: /Northgate Heating/ })).toBeOnTheScreen();
    expect(await getCompany(database)).toMatchObject({
      logoPath: expect.stringMatching(/^logos\//),
      contractorSignaturePath: expect.stringMatching(/^signatures\//),
    });
  });

  test("an invalid email shows its error beside the field", async () => {
    await openCompanyForm();
    await enterText("Email", "office");

    await press("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent("Enter an address like name@example.com.");
  });

  test("leaving with unsaved text needs a confirmation", async () => {
    await openCompanyForm();

    await press("Back");
    await press("Discard");

    expect(await screen.findByRole("button", { name: /Add your company/ })).toBeOnTheScreen();
  });

  test("a failed save is shown and keeps the input", async () => {
    const { device } = await openCompanyForm();
    device.script.libraryPaths = [getDemoPhotoPath("radiator")];
    await press(/Add logo/);
    await screen.findByText("Change logo");
    jest.spyOn(device.files, "syncFile").mockRejectedValue(new Error("ENOSPC"));

    await press("Save");

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Company name")).toHaveDisplayValue("Northgate Heating");
  });
});

describe("first-launch prompt", () => {
  test("saving stores the company and closes the prompt", async () => {
    const { device, database } = await createTestContext();
    await renderApp(device);

    await enterText("Company name", "Northgate Heating");
    await press("Save");

    await waitUntilGone("Your company");
    expect(await getCompany(database)).toMatchObject({ name: "Northgate Heating" });
  });

  test("a skip is stored, so that the prompt does not return", async () => {
    const { device, database } = await createTestContext();
    await renderApp(device);

    await press("Skip for now");

    await waitUntilGone("Your company");
    await waitFor(async () => expect(await getSettings(database)).toMatchObject({ isCompanyPromptDismissed: true }));
  });

  test("it returns with its text after a restore is abandoned", async () => {
    await renderApp(await createTestDevice());
    await enterText("Company name", "Northgate");

    await press("Restore a backup");
    await waitUntilGone("Your company");
    await press("Back");

    expect(await screen.findByLabelText("Company name")).toHaveDisplayValue("Northgate");
  });
});

describe("about", () => {
  test("it states the limits of signatures and exports", async () => {
    await openSettings();

    await press(/About/);

    expect(await screen.findByText(/not a qualified electronic signature/)).toBeOnTheScreen();
    expect(screen.getByText("PDFs and spreadsheets have no password")).toBeOnTheScreen();
  });

  test("a licence opens with its text", async () => {
    await renderApp((await createAppContext()).device, "/about");

    await press(/Open-source licences/);
    await press(/@babel\/runtime/);

    expect(await screen.findByText(/Permission is hereby granted, free of charge/)).toBeOnTheScreen();
  });
});

import { screen } from "@testing-library/react-native";
import { updateCompany } from "@/db/company";
import { createTestCustomer } from "@tests/support/fixtures";
import { createAppContext, enterText, press } from "@tests/support/render-app";
import { openReportBuilder, openReportBuilderWithDefects } from "@tests/support/report-flow";
import { drawSignature } from "@tests/support/signing";

function setDefaultLanguage(context, defaultDocLang) {
  return context.database.runTransaction((transaction) => updateCompany(transaction, { defaultDocLang }));
}

async function openSignatureScreen() {
  await press("Preview");
  await press("Collect acceptance");
}

test("the screen is in the document language", async () => {
  const context = await createAppContext();
  await setDefaultLanguage(context, "de");
  await openReportBuilder(context);

  await openSignatureScreen();

  expect(await screen.findByRole("checkbox", { name: "Ich nehme die Leistung ab" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Schließen" })).toBeOnTheScreen();
});

test("the name starts as the customer's contact person", async () => {
  const context = await createAppContext();
  const customer = await createTestCustomer(context, { contactPerson: "Sam Reed" });
  await openReportBuilder(context, { customerId: customer.id });

  await openSignatureScreen();

  expect(await screen.findByLabelText("Your name")).toHaveDisplayValue("Sam Reed");
});

test("all 25 reservations are listed", async () => {
  await openReportBuilderWithDefects(await createAppContext(), 25);

  await openSignatureScreen();

  expect(await screen.findAllByText(/Loose tile in row \d+/)).toHaveLength(25);
});

test("remarks withdraw the words “without reservations”", async () => {
  await openReportBuilder(await createAppContext());
  await openSignatureScreen();
  await screen.findByText(/without reservations/);

  await enterText("Your reservations or remarks (optional)", "The tap still drips");

  expect(screen.queryByText(/without reservations/)).toBeNull();
});

test("ink from before Clear does not count towards the signature", async () => {
  await openReportBuilder(await createAppContext());
  await openSignatureScreen();
  await screen.findByLabelText("Signature pad");
  await drawSignature(30);

  await press("Clear");
  await drawSignature(5);

  expect(await screen.findByText(/your full signature/)).toBeOnTheScreen();
});

test("the ink is kept while the customer reads the document", async () => {
  await openReportBuilder(await createAppContext());
  await openSignatureScreen();
  await screen.findByLabelText("Signature pad");
  await drawSignature();

  await press(/Read the document/);
  await press("Done");

  expect(await screen.findByText("Still needed: a tick in the box, your name")).toBeOnTheScreen();
});

test("leaving with ink on the pad asks first", async () => {
  await openReportBuilder(await createAppContext());
  await openSignatureScreen();
  await screen.findByLabelText("Signature pad");
  await drawSignature();

  await press("Close");
  await press("Leave");

  expect(await screen.findByRole("button", { name: "Collect acceptance" })).toBeOnTheScreen();
});

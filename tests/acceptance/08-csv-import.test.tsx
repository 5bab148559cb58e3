import { screen } from "@testing-library/react-native";
import { listCustomerSummaries } from "@/db/customers";
import { createTestCustomer } from "@tests/support/fixtures";
import { createAppContext, press, renderApp } from "@tests/support/render-app";
import { setPickedDocument } from "@tests/support/spreadsheets";

const CSV = `Name;Email;Phone
HARBOUR LETTINGS;office@harbour.example;0117 496 0142
Castle View Hotel;desk@castleview.example;
;nobody@example.com;0117 496 0555
`;

test("a semicolon CSV previews one update, one new row and one error, and leaves two customers", async () => {
  const context = await createAppContext();
  await createTestCustomer(context, { name: "Harbour Lettings", email: "office@harbour.example" });
  await setPickedDocument(context.device, "customers.csv", CSV);
  await renderApp(context.device, "/customers");

  await press("More");
  await press(/Import customers/);
  await press("Choose a file");
  await press("Preview import");

  expect(await screen.findByRole("button", { name: "1 Update" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1 New" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1 Error" })).toBeOnTheScreen();
  expect(await listCustomerSummaries(context.database)).toHaveLength(1);

  await press("Apply");
  await press("Done");

  expect(await screen.findByText("Castle View Hotel")).toBeOnTheScreen();
  expect(await listCustomerSummaries(context.database)).toMatchObject([
    { name: "Castle View Hotel" },
    { name: "Harbour Lettings", phone: "0117 496 0142" },
  ]);
});

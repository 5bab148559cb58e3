import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { insertCustomers, listCustomerSummaries } from "@/db/customers";
import { createTestCustomer, createTestJob } from "@tests/support/fixtures";
import { createAppContext, enterText, press, renderApp, waitUntilGone } from "@tests/support/render-app";
import { buildWorkbook, setPickedDocument } from "@tests/support/spreadsheets";

async function pressTwice(name) {
  const button = await screen.findByRole("button", { name, disabled: false });
  await fireEvent.press(button);
  await fireEvent.press(button);
}

describe("list", () => {
  test("5,000 customers mount only the rows near the screen", async () => {
    const context = await createAppContext();
    const template = await createTestCustomer(context, { name: "Tenant 0" });
    const customers = Array.from({ length: 4999 }, (_, index) => ({
      ...template,
      id: `id${index}`,
      name: `Tenant ${index + 1}`,
    }));
    await context.database.runTransaction((transaction) => insertCustomers(transaction, customers));

    await renderApp(context.device, "/customers");

    expect((await screen.findAllByText(/^Tenant \d+$/)).length).toBeLessThan(40);
  });

  test("a search without results offers to add that name, and a double tap saves it once", async () => {
    const context = await createAppContext();
    await createTestCustomer(context);
    await renderApp(context.device, "/customers");

    await enterText("Search customers", "Ferry Café");
    await press("Add “Ferry Café”");
    await pressTwice("Save customer");

    expect(await screen.findByRole("heading", { name: "Ferry Café" })).toBeOnTheScreen();
    expect(await listCustomerSummaries(context.database)).toHaveLength(2);
  });

  test("closing the form asks before it discards typed text", async () => {
    await renderApp((await createAppContext()).device, "/customers");

    await press("New customer");
    await enterText("Phone", "0117");
    await press("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("an export goes to the share sheet", async () => {
    const context = await createAppContext();
    await createTestCustomer(context);
    await renderApp(context.device, "/customers");
    await screen.findByText("Harbour Lettings");

    await press("More");
    await press(/Export customers/);
    await screen.findByText("No password, and not a backup");
    await pressTwice("Export to Excel");

    await waitFor(() => expect(context.device.script.sharedFiles).toMatchObject([{ type: "xlsx" }]));
  });
});

describe("customer page", () => {
  async function openCustomer(context) {
    await renderApp(context.device, "/customers");
    await press(/^Harbour Lettings/);
    await screen.findByRole("heading", { name: "Harbour Lettings" });
  }

  test("an edited phone number can be called", async () => {
    const context = await createAppContext();
    await createTestCustomer(context);
    await openCustomer(context);

    await press("Edit");
    await enterText("Phone", "0117 496 0142");
    await press("Save customer");
    await press(/0117 496 0142/);

    await waitFor(() => expect(context.device.script.openedUris).toEqual(["tel:01174960142"]));
  });

  test("deleting returns to the list without the customer", async () => {
    const context = await createAppContext();
    await createTestCustomer(context);
    await openCustomer(context);

    await press("More");
    await press(/Delete customer/);
    await press("Delete");

    expect(await screen.findByText("No customers yet")).toBeOnTheScreen();
  });

  test("deleting is blocked with the number of jobs", async () => {
    const context = await createAppContext();
    const customer = await createTestCustomer(context);
    await createTestJob(context, { customerId: customer.id });
    await openCustomer(context);
    await screen.findByText("Boiler swap");

    await press("More");
    await press(/Delete customer/);

    expect(await screen.findByText(/^1 job belongs to this customer/)).toBeOnTheScreen();
  });
});

test("the picker creates a customer without leaving the job", async () => {
  const context = await createAppContext();
  const job = await createTestJob(context);
  await renderApp(context.device, `/job/${job.id}`);

  await press(/Add customer/);
  await enterText("Search customers", "Ferry Café");
  await press(/Add “Ferry Café”/);
  await press("Save customer");

  await waitUntilGone("Choose a customer");
  expect(await screen.findByText("Ferry Café")).toBeOnTheScreen();
});

describe("import", () => {
  async function chooseFile(context, content) {
    await setPickedDocument(context.device, "list", content);
    await renderApp(context.device, "/customers");
    await press("More");
    await press(/From an Excel or CSV file/);
    await press("Choose a file");
  }

  test("a legacy file without a header is imported under the chosen encoding and mapping", async () => {
    const context = await createAppContext();
    await chooseFile(context, Buffer.from("Gyõzõ;0117 496 0142", "latin1"));

    await press(/Győző/);
    await press("Column A: Not imported");
    await press("Name", "radio");
    await press("Preview import");
    await pressTwice("Apply");

    expect(await screen.findByLabelText("1 Added")).toBeOnTheScreen();
    expect(await listCustomerSummaries(context.database)).toMatchObject([{ name: "Győző" }]);
  });

  test("one tap turns a possible duplicate on the chosen sheet into an update", async () => {
    const context = await createAppContext();
    await createTestCustomer(context, { email: "a@b.example" });
    const rows = [
      ["Name", "Email"],
      ["Harbour Ltd", "a@b.example"],
    ];
    await chooseFile(context, buildWorkbook({ Notes: [["Hello"]], Clients: rows }));

    await press(/Clients/);
    await press("Preview import");
    await press("Update that customer");

    expect(await screen.findByText("Name: Harbour Lettings → Harbour Ltd")).toBeOnTheScreen();
  });

  test("a count filters the rows", async () => {
    await chooseFile(await createAppContext(), "Name,Phone\nAnn,1\n,2");
    await press("Preview import");

    await press("1 Error");

    await waitUntilGone("Ann");
    expect(screen.getByText("The name is empty. This row is skipped.")).toBeOnTheScreen();
  });

  test("the system's back action returns from the preview to the columns", async () => {
    await chooseFile(await createAppContext(), "Name\nAnn");
    await press("Preview import");
    await screen.findByRole("button", { name: "Apply" });

    await act(() => router.back());

    expect(await screen.findByText("Header row")).toBeOnTheScreen();
  });

  test("a refused file shows the cause", async () => {
    await chooseFile(await createAppContext(), `Name\n${"Ann\n".repeat(5001)}`);

    expect(await screen.findByText(/^The list has more than 5,000 rows/)).toBeOnTheScreen();
  });
});

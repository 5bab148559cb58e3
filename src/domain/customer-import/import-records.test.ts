import { readCsvSheet } from "./csv-sheet";
import { buildImportRecords } from "./import-records";
import { buildImportTable, setColumnRole } from "./import-table";

const readRecords = (text) => buildImportRecords(buildImportTable(readCsvSheet(text)));
const readFields = (text) => readRecords(text).map((record) => record.fields);

describe("files as people save them", () => {
  const EXPECTED_FIELDS = [
    { name: "Ferry Café", phone: "0117 496 0377", address: "1 Quay, Bristol, UK" },
    { name: "Elm Court", phone: null, address: "2 Elm Road, Bath, UK" },
  ];
  const SEMICOLON_ROWS = "Ferry Café;0117 496 0377;1 Quay, Bristol, UK\nElm Court;;2 Elm Road, Bath, UK\n";
  const SEMICOLON_FILE = `Name;Phone;Address\n${SEMICOLON_ROWS}`;

  test.each([
    ["semicolons with commas in the values", SEMICOLON_FILE],
    ["commas", 'Name,Phone,Address\nFerry Café,0117 496 0377,"1 Quay, Bristol, UK"\nElm Court,,"2 Elm Road, Bath, UK"'],
    ["tabs", SEMICOLON_FILE.replaceAll(";", "\t")],
    ["a sep= line", `sep=;\r\n${SEMICOLON_FILE}`],
    ["title rows", `Customers, January, 2027\nCompany:;Northgate\n\n${SEMICOLON_FILE}`],
    ["empty rows", SEMICOLON_FILE.replaceAll("\n", "\n;;\n\n")],
    ["empty columns", SEMICOLON_FILE.replaceAll(";", ";;").replace(/^(?=.)/gm, ";")],
    ["stray spaces", SEMICOLON_FILE.replaceAll(";", " \u00a0; ").replace("Elm Court", "Elm   Court")],
    ["upper-case headers", `NAME;PHONE;ADDRESS\n${SEMICOLON_ROWS}`],
    ["Hungarian headers", `Név;Telefonszám;Cím\n${SEMICOLON_ROWS}`],
    ["a repeated header", SEMICOLON_FILE.replace("Elm Court", "Name;Phone;Address\nElm Court")],
    ["a rule of dashes", SEMICOLON_FILE.replace("\n", "\n----;---;----\n")],
    ["a Markdown code fence", `\`\`\`csv\n${SEMICOLON_FILE}\`\`\`\n`],
    ["decomposed accents", SEMICOLON_FILE.normalize("NFD")],
    ["a placeholder for no value", SEMICOLON_FILE.replace(";;", ";N/A;")],
    ["a number guarded as text", SEMICOLON_FILE.replace("0117 496 0377", '="0117 496 0377"')],
  ])("%s", (_, text) => {
    expect(readFields(text)).toMatchObject(EXPECTED_FIELDS);
  });

  test("a single column keeps the commas of its names", () => {
    expect(readFields("Name\nSmith, John\nDoe, Jane")).toMatchObject([{ name: "Smith, John" }, { name: "Doe, Jane" }]);
  });
});

describe("suggested mapping", () => {
  test.each([
    ["Company,First Name,Last Name\nAcme,Ann,Lee", { name: "Acme", contactPerson: "Ann Lee" }],
    ["Company,First Name,Last Name\n,Ann,Lee", { name: "Ann Lee", contactPerson: null }],
    ["Name,Company\nAnn Lee,Acme", { name: "Acme", contactPerson: "Ann Lee" }],
    ["Customer,Contact name\nAcme,Ann Lee", { name: "Acme", contactPerson: "Ann Lee" }],
    ["Name,Given Name,Family Name\nAnn Lee,Ann,Lee", { name: "Ann Lee", contactPerson: null }],
    ["Name,Customer\nAcme,True", { name: "Acme", contactPerson: null }],
    ["Nom;Prénom\nRoux;Léa", { name: "Léa Roux" }],
    ["Nombre;Apellidos\nAna;Gil Ruiz", { name: "Ana Gil Ruiz" }],
    ["Keresztnév;Vezetéknév\nAnna;Szűcs", { name: "Szűcs Anna" }],
    ["Firma;Ort;PLZ;Straße;Hausnummer\nAcme;Köln;50667;Ring;4", { address: "Ring 4, 50667 Köln" }],
    ["Name,Home address,Town,Postcode\nAcme,1 Quay,Bristol,BS1 4DJ", { address: "1 Quay, Bristol BS1 4DJ" }],
    ["Name,Business Street,Business City,Home Street,Home City\nAnn,,Bath,1 Quay,Hull", { address: "1 Quay, Hull" }],
    ["Name,Address 1 - Formatted,Address 1 - Street\nAnn,1 Quay Hull,1 Quay", { address: "1 Quay Hull" }],
    ["Name,Fax,Home Phone,Work Phone,Mobile\nAnn,1,2,,4", { phone: "4" }],
    ["Name,E-mail 1 - Value\nAnn,a@b.example ::: c@d.example", { email: "a@b.example" }],
    ["Name,Contact\nAnn,0117 496 0377", { contactPerson: null, phone: "0117 496 0377" }],
    ["Nombre,ID,Referencia\nAcme,B123,C-7", { externalRef: "C-7" }],
    ["Client,Job address,Mob\nAnn,1 Quay,07700 900123", { address: "1 Quay", phone: "07700 900123" }],
    ["No.,Name\n1,Acme", { externalRef: null }],
  ])("%j", (text, expectedFields) => {
    expect(readFields(text)).toMatchObject([expectedFields]);
  });
});

describe("header row", () => {
  const HEADERLESS_FILE = "Ann,Mobile,0117 496 0377\nBob,Mobile,0117 496 0378";

  test("a file without known headers asks for the name column", () => {
    expect(() => readRecords(HEADERLESS_FILE)).toThrow("noNameColumn");
  });

  test("a file without a header keeps its first row", () => {
    const table = setColumnRole(buildImportTable(readCsvSheet(HEADERLESS_FILE)), 0, "name");

    expect(buildImportRecords(table).map((record) => record.fields.name)).toEqual(["Ann", "Bob"]);
  });

  test("unknown headers above contact details are found", () => {
    expect(buildImportTable(readCsvSheet("Klanten\nNaam,Telefoon\nAnn,0117 496 0377")).headerRow.rowNumber).toBe(2);
  });

  test("a header alone is refused", () => {
    expect(() => readRecords("Name,Phone\n")).toThrow("noDataRows");
  });
});

test.each([
  ["emptyName", " ,0117"],
  ["extraCells", "Smith, John,0117"],
  ["roundedNumber", "Ann,4.9E+12"],
  ["overlongField", `${"a".repeat(501)},0117`],
])("a row is marked with %s", (expectedProblem, row) => {
  expect(readRecords(`Name,Phone\n${row}`)).toMatchObject([{ rowNumber: 2, problem: expectedProblem }]);
});

describe("limits", () => {
  test("5,000 rows below a title and a header are accepted", () => {
    expect(readRecords(`List\nName\n${"Ann\n\n".repeat(5000)}`)).toHaveLength(5000);
  });

  test("5,001 rows are refused", () => {
    expect(() => readRecords(`Name\n${"Ann\n".repeat(5001)}`)).toThrow('tooManyRows {"limit":5000}');
  });

  test("501 columns are refused", () => {
    expect(() => readRecords(`Name,Phone\n${"a,".repeat(501)}`)).toThrow("tooManyColumns");
  });
});

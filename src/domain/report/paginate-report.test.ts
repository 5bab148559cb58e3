import fc from "fast-check";
import { createContent, createContentPhoto, measureWithTable } from "@tests/support/report-content";
import { measureWidth } from "./line-breaking";
import { getBodyArea, PAPER_FORMATS, TEXT_STYLES, TOP_MARGIN } from "./page-style";
import { paginateReport } from "./paginate-report";
import { PHOTO_SIZES } from "./report-options";
import { listSectionPhotos } from "./report-files";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 60 };
const TOLERANCE = 0.01;
const FIRST_PRIVATE_CODE_POINT = 0xf0000;
const SIGNATURE = { signerName: "Alex Morgan", remarks: "", pngPath: "signatures/a.png", time: "10 January 2027" };

/** A text is a list of word lengths; 0 is a line break. */
const shortText = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1, maxLength: 8 });
const text = fc.oneof(
  { weight: 12, arbitrary: shortText },
  { weight: 1, arbitrary: fc.constant([3, 200, 3]) },
  { weight: 1, arbitrary: fc.array(fc.integer({ min: 0, max: 14 }), { minLength: 20, maxLength: 700, size: "max" }) },
);
const edge = fc.integer({ min: 40, max: 2560 });
const photo = fc.record({ width: edge, height: edge, note: fc.option(text, { freq: 2 }) });
const list = (item, maxLength) => fc.array(item, { minLength: 1, maxLength });

const description = fc.record({
  paper: fc.constantFrom("A4", "Letter"),
  photoSize: fc.constantFrom(...PHOTO_SIZES),
  title: shortText,
  site: text,
  pairs: list(fc.tuple(photo, photo), 3),
  rows: list(fc.tuple(text, shortText), 12),
  defects: list(fc.record({ description: text, photos: fc.array(photo, { maxLength: 3 }) }), 4),
  photos: list(photo, 8),
  closingNote: text,
  reservations: fc.array(text, { maxLength: 25 }),
  remarks: text,
});

/** Builds content in which no character of user text occurs twice, so that each can be traced to its source. */
function layoutDescription({ paper, photoSize, ...source }) {
  const texts = [];
  let nextCodePoint = FIRST_PRIVATE_CODE_POINT;
  let photoCount = 0;
  const createWord = (length) => String.fromCodePoint(...Array.from({ length }, () => nextCodePoint++));
  function createText(wordLengths) {
    texts.push(wordLengths.map((length) => (length === 0 ? "\n" : createWord(length))).join(" "));
    return texts.at(-1);
  }
  const createPhoto = ({ note, ...size }) =>
    createContentPhoto(++photoCount, { ...size, note: note && createText(note) });
  const defect = { severity: "low", severityLabel: "Low", isResolved: false, stateLabel: "Open", location: null };
  const base = createContent();
  const content = createContent({
    paper,
    photoSize,
    title: createText(source.title),
    facts: [{ label: "Site", value: createText(source.site), details: [] }],
    sections: [
      {
        kind: "pairs",
        heading: "Heading",
        roleLabels: ["Before", "After"],
        pairs: source.pairs.map((pair) => pair.map(createPhoto)),
      },
      {
        kind: "table",
        heading: "Heading",
        rows: source.rows.map(([name, value]) => ({ text: createText(name), value: createText(value) })),
      },
      {
        kind: "defects",
        heading: "Heading",
        defects: source.defects.map((item, index) => ({
          ...defect,
          defectNumber: index + 1,
          details: ["Fix by 24 January 2027"],
          description: createText(item.description),
          photos: item.photos.map(createPhoto),
        })),
      },
      { kind: "photos", heading: "Heading", photos: source.photos.map(createPhoto) },
      { kind: "note", heading: "Heading", text: createText(source.closingNote) },
    ],
    acceptance: { ...base.acceptance, heading: "Heading", reservations: source.reservations.map(createText) },
    signature: { ...SIGNATURE, remarks: createText(source.remarks) },
  });
  return { texts, content, pages: paginateReport(content, measureWithTable).pages };
}

function expectForAnyContent(verify) {
  fc.assert(
    fc.property(description, (source) => verify(layoutDescription(source))),
    PROPERTY_OPTIONS,
  );
}

const isText = (element) => element.kind === "text";
const isInk = (element) => ["text", "photo", "graphic"].includes(element.kind);

describe("for any content", () => {
  test("every text is printed once, whole and in order", () => {
    expectForAnyContent(({ texts, pages }) => {
      const textIndexes = new Map(texts.flatMap((value, index) => [...value].map((character) => [character, index])));
      const printedTexts = texts.map(() => "");
      const lines = pages.flatMap((page) => page.body.filter(isText).sort((left, right) => left.y - right.y));
      for (const character of lines.flatMap((line) => [...line.text])) {
        if (character.codePointAt(0) >= FIRST_PRIVATE_CODE_POINT) {
          printedTexts[textIndexes.get(character)] += character;
        }
      }

      expect(printedTexts).toEqual(texts.map((value) => value.replace(/\s/g, "")));
    });
  });

  test("every element lies inside the body of its page", () => {
    expectForAnyContent(({ content, pages }) => {
      const body = getBodyArea(content.paper);
      const outsideElements = pages.flatMap((page, pageIndex) =>
        page.body.filter(
          ({ x, y, width, height }) =>
            x < -TOLERANCE ||
            x + width > body.width + TOLERANCE ||
            y < (pageIndex === 0 ? TOP_MARGIN : body.top) - TOLERANCE ||
            y + height > body.bottom + TOLERANCE,
        ),
      );

      expect(outsideElements).toEqual([]);
    });
  });

  test("no line is wider than its column", () => {
    expectForAnyContent(({ pages }) => {
      const lines = pages.flatMap((page) => [...page.header, ...page.body, ...page.footer]).filter(isText);
      const getWidth = (line) => measureWidth(line.text, TEXT_STYLES[line.style], measureWithTable);

      expect(lines.filter((line) => getWidth(line) > line.width + TOLERANCE)).toEqual([]);
    });
  });

  test("no two lines or images overlap", () => {
    const isOverlapping = (first, second) =>
      Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x) > TOLERANCE &&
      Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y) > TOLERANCE;
    expectForAnyContent(({ pages }) => {
      const overlappingElements = pages
        .map((page) => page.body.filter(isInk))
        .flatMap((elements) =>
          elements.filter((first, index) => elements.slice(0, index).some((second) => isOverlapping(first, second))),
        );

      expect(overlappingElements).toEqual([]);
    });
  });

  test("every page ends in content, not in a heading", () => {
    expectForAnyContent(({ pages }) => {
      const lastElements = pages.map((page) => page.body.filter(isInk).at(-1));

      expect(lastElements.filter((element) => !element || element.text?.startsWith("Heading"))).toEqual([]);
    });
  });

  test("every photo is printed in order with its own proportions", () => {
    expectForAnyContent(({ content, pages }) => {
      const elements = pages.flatMap((page) => page.body).filter((element) => element.kind === "photo");

      expect(elements.map((element) => [element.photo.label, element.width / element.height])).toEqual(
        listSectionPhotos(content.sections).map((item) => [item.label, expect.closeTo(item.width / item.height)]),
      );
    });
  });

  test("the photos of a pair stand side by side on one page", () => {
    expectForAnyContent(({ content, pages }) => {
      for (const [before, after] of content.sections[0].pairs) {
        const page = pages.find(({ body }) => body.some((element) => element.photo === before));
        const [left, right] = [before, after].map((item) => page.body.find((element) => element.photo === item));

        expect(right.x).toBeGreaterThan(left.x + left.width);
        expect(right.y + right.height / 2).toBeCloseTo(left.y + left.height / 2);
      }
    });
  });
});

function createTable(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({ text: `Valve ${index + 1}`, value: "1 pc" }));
  return { kind: "table", heading: "Materials", rows };
}

function countPages(content) {
  return paginateReport(content, measureWithTable).pages.length;
}

test("signing with three lines of remarks never changes the page count", () => {
  const signature = { ...SIGNATURE, remarks: "Scratch on the door.\nKey missing.\nTap drips." };
  const contents = Array.from({ length: 50 }, (_, index) => createContent({ sections: [createTable(index + 1)] }));

  const signedPageCounts = contents.map((content) => countPages({ ...content, signature }));

  expect(signedPageCounts).toEqual(contents.map(countPages));
});

test("a reservation of two lines is never split across pages", () => {
  const reservations = Array.from({ length: 25 }, (_, index) => `Start ${index}\nEnd ${index}`);
  const acceptance = { ...createContent().acceptance, reservations };
  const contents = Array.from({ length: 30 }, (_, index) =>
    createContent({ sections: [createTable(index + 1)], acceptance }),
  );
  const countLines = (page, word) => page.body.filter((element) => element.text?.startsWith(word)).length;

  const pages = contents.flatMap((content) => paginateReport(content, measureWithTable).pages);

  expect(pages.map((page) => countLines(page, "Start"))).toEqual(pages.map((page) => countLines(page, "End")));
});

test("three defects with a portrait photo and a two-line note fill one page", () => {
  const defects = [1, 2, 3].map((defectNumber) => ({
    defectNumber,
    severity: "low",
    severityLabel: "Low",
    isResolved: false,
    stateLabel: "Open",
    details: [],
    location: null,
    description: "Cracked tile",
    photos: [createContentPhoto(defectNumber, { width: 1920, height: 2560, note: "Left edge\nTop row" })],
  }));
  const sections = [createTable(14), { kind: "defects", heading: "Defects", defects }];

  const { pages } = paginateReport(createContent({ sections }), measureWithTable);

  expect(pages[1].body.filter(({ kind }) => kind === "photo")).toHaveLength(3);
});

test("a section that continues on a further page repeats its heading", () => {
  const { pages } = paginateReport(createContent({ sections: [createTable(40)] }), measureWithTable);

  expect(pages[1].body[0].text).toBe("Materials (continued)");
});

test.each([
  ["small", 3],
  ["medium", 2],
  ["large", 1],
])("%s photos stand %i across", (photoSize, expectedCount) => {
  const photos = [1, 2, 3, 4].map((photoNumber) => createContentPhoto(photoNumber));
  const content = createContent({ photoSize, sections: [{ kind: "photos", heading: "Photos", photos }] });

  const elements = paginateReport(content, measureWithTable).pages[0].body.filter(({ kind }) => kind === "photo");

  expect(elements.filter((element) => element.y === elements[0].y)).toHaveLength(expectedCount);
});

test.each(["A4", "Letter"])("the footer lies inside the printed box on %s", (paper) => {
  const [page] = paginateReport(createContent({ paper }), measureWithTable).pages;

  const bottom = Math.max(...page.footer.map((element) => element.y + element.height));

  expect(bottom).toBeLessThanOrEqual(PAPER_FORMATS[paper].boxHeight);
});

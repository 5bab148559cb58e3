import { buildSignaturePath, extendStroke, listMissingInputs } from "./signature";

const createStroke = (pointCount) => Array.from({ length: pointCount }, (_, index) => ({ x: index * 5, y: 10 }));
const COMPLETE_INPUT = { hasConsented: true, signerName: "Alex Morgan", remarks: "", strokes: [createStroke(20)] };

test.each([
  ["nothing with 20 points", {}, []],
  ["nothing with 20 points in two strokes", { strokes: [createStroke(12), createStroke(8)] }, []],
  ["the full signature with 19 points", { strokes: [createStroke(19)] }, ["fullSignature"]],
  ["the signature on an empty pad", { strokes: [] }, ["signature"]],
  ["the consent", { hasConsented: false }, ["consent"]],
  ["a name that is only spaces", { signerName: "  " }, ["name"]],
])("listMissingInputs lists %s", (_description, changes, expectedInputs) => {
  expect(listMissingInputs({ ...COMPLETE_INPUT, ...changes })).toEqual(expectedInputs);
});

test("a resting finger adds no point", () => {
  expect(extendStroke([{ x: 10, y: 10 }], { x: 10.3, y: 10.3 })).toEqual([{ x: 10, y: 10 }]);
});

test("a stroke curves through the midpoints and ends at its last point", () => {
  const stroke = [
    { x: 0, y: 10 },
    { x: 10, y: 0 },
    { x: 20, y: 10 },
  ];

  expect(buildSignaturePath([stroke])).toBe("M0 0M0 10Q0 10 5 5Q10 0 15 5L20 10");
});

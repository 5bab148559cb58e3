import { breakLines, truncateLine } from "./line-breaking";

const STYLE = { fontSize: 1, lineHeight: 1, weight: "regular" };
const countCodePoints = (text) => [...text].length;

test.each([
  ["at spaces", "one two three", ["one two", "three"]],
  ["inside a word that is wider than a line", "a 0123456789ab", ["a 012345", "6789ab"]],
  ["at each kind of line break, keeping blank lines", "a\r\nb\n\nc", ["a", "b", "", "c"]],
  ["not at a no-break space", "pipe 22\u00A0mm", ["pipe", "22\u00A0mm"]],
  ["not inside an emoji sequence", "abcd👨‍👩‍👧🇭🇺🇷🇴", ["abcd", "👨‍👩‍👧🇭🇺", "🇷🇴"]],
  ["into no lines when it is blank", " \n\t", []],
])("text breaks %s", (_, text, expectedLines) => {
  expect(breakLines(text, 8, STYLE, countCodePoints)).toEqual(expectedLines);
});

test("a truncated line ends in an ellipsis", () => {
  expect(truncateLine("one two three", 8, STYLE, countCodePoints)).toBe("one two…");
});

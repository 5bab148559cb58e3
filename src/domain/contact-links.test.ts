import { buildEmailUrl, buildPhoneUrl } from "./contact-links";

test.each([
  ["0117 496 0142", "tel:01174960142"],
  ["+44 (0)117 496-0142", "tel:+441174960142"],
  ["(030) 123/4567", "tel:0301234567"],
  ["0117 496 0142 / 07700 900123", "tel:01174960142"],
  ["0117 496 0142 ext. 12", "tel:01174960142"],
  ["ask at the desk", null],
])("phone %s opens %s", (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test.each([
  ["a@b.example; Bob <c@d.example>", "mailto:a@b.example,c@d.example"],
  ["a@b.example?subject=x", "mailto:a@b.example%3Fsubject%3Dx"],
  ["none", null],
])("email %s opens %s", (email, expectedUrl) => {
  expect(buildEmailUrl(email)).toBe(expectedUrl);
});

/** Returns the `tel:` URL of the first number in `phone`, or null when it has no digits. */
export function buildPhoneUrl(phone: string): string | null {
  // "+44 (0)117" is dialled without the 0. A slash after seven digits starts a second number, not the local part.
  const text = phone.replace(/^(\D*(?:\+|00)\d{1,3})[\s-]*\(0\)/, "$1");
  const [firstNumber] = /\+?\(?(?:\d[\s()./–-]*){0,6}\d[\d\s().–-]*/.exec(text) ?? [];
  return firstNumber ? `tel:${firstNumber.replace(/[^\d+]/g, "")}` : null;
}

/** Returns the `mailto:` URL of every address in `email`, or null when it has none. */
export function buildEmailUrl(email: string): string | null {
  const addresses = email.match(/[^\s,;:<>()]+@[^\s,;:<>()]+/g);
  const encodeAddress = (address: string): string => address.split("@").map(encodeURIComponent).join("@");
  return addresses ? `mailto:${addresses.map(encodeAddress).join(",")}` : null;
}

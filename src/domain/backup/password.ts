export const MIN_PASSWORD_LENGTH = 8;

/** Counts code points, so an accented letter or an emoji is one character. */
export function isPasswordLongEnough(password: string): boolean {
  return [...password.normalize("NFC")].length >= MIN_PASSWORD_LENGTH;
}

/** Keyboards differ in whether they compose accents, so the key derives from the NFC form. */
export function encodePassword(password: string): Uint8Array {
  return new TextEncoder().encode(password.normalize("NFC"));
}

import { TextDecoder as NodeTextDecoder } from "node:util";

/** Some Node releases decode windows-1252 as ISO-8859-1, which loses €, ’ and œ, unless the call is streaming. */
class Windows1252SafeDecoder extends NodeTextDecoder {
  override decode(...[input, options]: Parameters<NodeTextDecoder["decode"]>): string {
    return super.decode(input, this.encoding === "windows-1252" ? { stream: true } : options);
  }
}

/** Makes the global `TextDecoder` read windows-1252 as the phone's does. */
export function installWindows1252Decoder(): void {
  Object.assign(globalThis, { TextDecoder: Windows1252SafeDecoder });
}

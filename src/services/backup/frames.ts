import type { CryptoService } from "@/device/crypto";
import type { HeadlessDeviceServices } from "@/device/device-services";
import {
  assertIntact,
  DamagedContainerError,
  decodeHeader,
  encodeHeader,
  encodeNonce,
  HEADER_BYTE_LENGTH,
  LENGTH_PREFIX_BYTE_LENGTH,
  MAX_FRAME_BYTE_LENGTH,
  readUint32,
  SALT_BYTE_LENGTH,
  TAG_BYTE_LENGTH,
  writeUint32,
} from "@/domain/backup/container-format";
import { encodePassword } from "@/domain/backup/password";

type FrameDevice = Pick<HeadlessDeviceServices, "files" | "crypto">;

/** A header and the key that a password gives with it. */
export interface ContainerKey {
  header: Uint8Array;
  key: Uint8Array;
}

export type WriteFrame = (plaintext: Uint8Array) => Promise<void>;

export interface FrameReader {
  readFrame(): Promise<Uint8Array>;
  hasMoreBytes(): boolean;
}

export async function deriveContainerKey(
  crypto: CryptoService,
  header: Uint8Array,
  password: string,
): Promise<ContainerKey> {
  const { salt, iterationCount } = decodeHeader(header);
  return { header, key: await crypto.deriveKey(encodePassword(password), salt, iterationCount) };
}

/** Every file needs its own key, because each numbers its nonces from 0. */
export function createContainerKey(crypto: CryptoService, password: string): Promise<ContainerKey> {
  return deriveContainerKey(crypto, encodeHeader(crypto.getRandomBytes(SALT_BYTE_LENGTH)), password);
}

/** Creates the file at `uri` with the header and the frames that `task` writes. Calls of `writeFrame` must not overlap. */
export async function writeFrames(
  { files, crypto }: FrameDevice,
  { uri, header, key }: ContainerKey & { uri: string },
  task: (writeFrame: WriteFrame) => Promise<void>,
): Promise<void> {
  const writer = await files.openWriter(uri);
  let frameIndex = 0;

  async function writeFrame(plaintext: Uint8Array): Promise<void> {
    if (plaintext.byteLength > MAX_FRAME_BYTE_LENGTH) {
      throw new Error(`plaintext has ${plaintext.byteLength} bytes; a reader accepts ${MAX_FRAME_BYTE_LENGTH}`);
    }
    const nonce = encodeNonce(frameIndex++);
    const { ciphertext, tag } = await crypto.encrypt(plaintext, { key, nonce, additionalData: header });
    const frame = new Uint8Array(LENGTH_PREFIX_BYTE_LENGTH + ciphertext.byteLength + TAG_BYTE_LENGTH);
    writeUint32(frame, 0, ciphertext.byteLength);
    frame.set(ciphertext, LENGTH_PREFIX_BYTE_LENGTH);
    frame.set(tag, frame.byteLength - TAG_BYTE_LENGTH);
    await writer.write(frame);
  }

  try {
    await writer.write(header);
    await task(writeFrame);
  } finally {
    await writer.close();
  }
}

/** Runs `task` on the frames of the file at `uri`. A frame is returned only after its tag has been verified. */
export async function readFrames<Result>(
  { files, crypto }: FrameDevice,
  { uri, header, key }: ContainerKey & { uri: string },
  task: (frames: FrameReader) => Promise<Result>,
): Promise<Result> {
  const reader = await files.openReader(uri);
  let frameIndex = 0;
  // Each read includes the length prefix of the following frame, which halves the number of reads.
  let lengthPrefix: Uint8Array;

  async function readFrame(): Promise<Uint8Array> {
    assertIntact(lengthPrefix.byteLength === LENGTH_PREFIX_BYTE_LENGTH, `Frame ${frameIndex} is missing`);
    const byteLength = readUint32(lengthPrefix, 0);
    assertIntact(byteLength <= MAX_FRAME_BYTE_LENGTH, `Frame ${frameIndex} claims ${byteLength} bytes`);
    const tagEnd = byteLength + TAG_BYTE_LENGTH;
    const bytes = await reader.read(tagEnd + LENGTH_PREFIX_BYTE_LENGTH);
    assertIntact(bytes.byteLength >= tagEnd, `Frame ${frameIndex} is truncated`);
    lengthPrefix = bytes.slice(tagEnd);
    const data = { ciphertext: bytes.subarray(0, byteLength), tag: bytes.subarray(byteLength, tagEnd) };
    try {
      return await crypto.decrypt(data, { key, nonce: encodeNonce(frameIndex++), additionalData: header });
    } catch (error) {
      throw new DamagedContainerError(error);
    }
  }

  try {
    lengthPrefix = (await reader.read(HEADER_BYTE_LENGTH + LENGTH_PREFIX_BYTE_LENGTH)).slice(HEADER_BYTE_LENGTH);
    return await task({ readFrame, hasMoreBytes: () => lengthPrefix.byteLength > 0 });
  } finally {
    await reader.close();
  }
}

import type { HeadlessDeviceServices } from "@/device/device-services";
import type { ResizedImage } from "@/device/image-resizer";
import { isDiskFullError, UserError } from "@/domain/errors";
import { createTemporaryFileUri } from "../storage/temporary-files";

/** 300 dpi at a printed width of 5 cm. */
const LOGO_MAX_EDGE = 600;

/** Returns a temporary PNG of the image at `sourceUri`, with its transparency and aspect ratio. */
export async function prepareLogo(device: HeadlessDeviceServices, sourceUri: string): Promise<ResizedImage> {
  const image = await device.imageResizer
    .resizeImage(sourceUri, { maxEdge: LOGO_MAX_EDGE, format: "png", quality: 1 })
    .catch((error: unknown) => {
      throw isDiskFullError(error)
        ? error
        : new UserError("settings:company.errors.logoUnreadable", {}, { cause: error });
    });
  const uri = await createTemporaryFileUri(device, "logo.png");
  await device.files.moveFile(image.uri, uri);
  return { ...image, uri };
}

/** Opens the photo library. Resolves to null when the user cancels. */
export async function pickLogo(device: HeadlessDeviceServices): Promise<ResizedImage | null> {
  const [pickedImage] = await device.photoPicker.pickImages({ allowsMultiple: false });
  if (!pickedImage) {
    return null;
  }
  try {
    return await prepareLogo(device, pickedImage.uri);
  } finally {
    await device.files.deleteFile(pickedImage.uri);
  }
}

/** Writes `signaturePng` to a temporary file, which the form shows until it is saved. */
export async function prepareSignature(
  device: HeadlessDeviceServices,
  signaturePng: Uint8Array,
): Promise<{ uri: string }> {
  const uri = await createTemporaryFileUri(device, "signature.png");
  await device.files.writeBytes(uri, signaturePng);
  return { uri };
}

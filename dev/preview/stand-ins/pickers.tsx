import { createRoot } from "react-dom/client";
import type { DocumentPicker } from "@/device/document-picker";
import type { PhotoPicker, PickedImage } from "@/device/photo-picker";
import { DEMO_PHOTO_NAMES, fetchDemoPhoto, getDemoPhotoUrl, type DemoPhotoName } from "../../demo/demo-photos";
import { readExifTime } from "../../exif-time";
import { getSetting } from "../preview-settings";
import { writeBlob, writeCacheFile } from "./file-store";

function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", ...options });
    input.addEventListener("change", () => resolve([...(input.files ?? [])]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

function chooseDemoPhoto(): Promise<DemoPhotoName | null> {
  return new Promise((resolve) => {
    const dialog = Object.assign(document.createElement("dialog"), { className: "preview-camera" });
    const root = createRoot(dialog);
    dialog.addEventListener("close", () => {
      root.unmount();
      dialog.remove();
      resolve((dialog.returnValue as DemoPhotoName) || null);
    });
    root.render(
      <>
        <p>Preview camera: choose a demo photo.</p>
        <div>
          {DEMO_PHOTO_NAMES.map((name) => (
            <button key={name} type="button" onClick={() => dialog.close(name)}>
              <img alt={name} src={getDemoPhotoUrl(name)} />
            </button>
          ))}
        </div>
        <button type="button" onClick={() => dialog.close()}>
          Close camera
        </button>
      </>,
    );
    document.body.append(dialog);
    dialog.showModal();
  });
}

async function createPickedImage(bytes: Uint8Array, fileName: string): Promise<PickedImage> {
  return { uri: await writeCacheFile(bytes, "jpg"), fileName, ...(await readExifTime(bytes)) };
}

export const browserPhotoPicker: PhotoPicker = {
  getCameraPermission: async () => getSetting("camera"),
  requestCameraPermission: async () => getSetting("camera"),
  async takePhoto() {
    const name = await chooseDemoPhoto();
    return name && createPickedImage(await fetchDemoPhoto(name), `${name}.jpg`);
  },
  async pickImages({ allowsMultiple }) {
    const images: PickedImage[] = [];
    for (const file of await chooseFiles({ accept: "image/*,.heic", multiple: allowsMultiple })) {
      images.push(await createPickedImage(new Uint8Array(await file.arrayBuffer()), file.name));
    }
    return images;
  },
  getPendingImages: async () => [],
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles({ accept: "", multiple: false });
    return file ? { name: file.name, byteLength: file.size, saveTo: (uri) => writeBlob(uri, file) } : null;
  },
};

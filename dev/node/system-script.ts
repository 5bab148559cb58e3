import { randomUUID } from "node:crypto";
import { statSync } from "node:fs";
import { basename, extname } from "node:path";
import { pathToFileURL } from "node:url";
import type { HeadlessDeviceServices } from "@/device/device-services";
import type { FileStore } from "@/device/file-store";
import type { Coordinates } from "@/device/location";
import type { PermissionStatus, PickedImage } from "@/device/photo-picker";
import type { SharedFileType } from "@/device/sharing";
import type { DeviceLocale } from "@/domain/settings";
import { readExifTime } from "../exif-time";

/** What the user would do in system dialogs, and what the app handed to the system. Paths are file system paths. */
export interface SystemScript {
  locales: DeviceLocale[];
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  /** Null makes the position request hang. */
  coordinates: Coordinates | null;
  /** Each camera launch takes the first path; none means that the user cancels. */
  cameraPaths: string[];
  /** The next library selection. */
  libraryPaths: string[];
  /** The result that Android held while it destroyed the activity. */
  pendingImagePaths: string[];
  /** The next picked document; null means that the user cancels. */
  documentPath: string | null;
  sharedFiles: { uri: string; type: SharedFileType }[];
  openedUris: string[];
  isKeptAwake: boolean;
}

export function createSystemScript(): SystemScript {
  return {
    locales: [{ languageCode: "en", regionCode: "GB" }],
    cameraPermission: "granted",
    locationPermission: "granted",
    coordinates: { lat: 51.45451, lng: -2.58791 },
    cameraPaths: [],
    libraryPaths: [],
    pendingImagePaths: [],
    documentPath: null,
    sharedFiles: [],
    openedUris: [],
    isKeptAwake: false,
  };
}

/** Copies the image at `path` into the cache, as the phone's picker does. */
export async function createPickedImage(files: FileStore, path: string): Promise<PickedImage> {
  const uri = `${files.cacheDirectory}/${randomUUID()}${extname(path)}`;
  await files.createDirectory(files.cacheDirectory);
  await files.copyFile(pathToFileURL(path).href, uri);
  return { uri, fileName: basename(path), ...(await readExifTime(await files.readBytes(uri))) };
}

export function createScriptedServices(
  files: FileStore,
  script: SystemScript,
): Pick<HeadlessDeviceServices, "photoPicker" | "documentPicker" | "sharing" | "location" | "system"> {
  const pickPaths = (paths: string[]): Promise<PickedImage[]> =>
    Promise.all(paths.map((path) => createPickedImage(files, path)));

  return {
    photoPicker: {
      getCameraPermission: async () => script.cameraPermission,
      async requestCameraPermission() {
        script.cameraPermission = script.cameraPermission === "denied" ? "denied" : "granted";
        return script.cameraPermission;
      },
      async takePhoto() {
        if (script.cameraPermission !== "granted") {
          throw new Error("takePhoto was called without the camera permission");
        }
        const [image] = await pickPaths(script.cameraPaths.splice(0, 1));
        return image ?? null;
      },
      pickImages: () => pickPaths(script.libraryPaths.splice(0)),
      getPendingImages: () => pickPaths(script.pendingImagePaths.splice(0)),
    },
    documentPicker: {
      async pickDocument() {
        const path = script.documentPath;
        if (path === null) {
          return null;
        }
        return {
          name: basename(path),
          byteLength: statSync(path).size,
          saveTo: (destinationUri) => files.copyFile(pathToFileURL(path).href, destinationUri),
        };
      },
    },
    sharing: {
      shareFile: async (uri, type) => void script.sharedFiles.push({ uri, type }),
      openPdf: async (uri) => void script.openedUris.push(uri),
    },
    location: {
      requestPermission: async () => script.locationPermission,
      getCoordinates: () => new Promise((resolve) => script.coordinates && resolve(script.coordinates)),
    },
    system: {
      getLocales: () => script.locales,
      openSettings: async () => void script.openedUris.push("app-settings:"),
      openUrl: async (url) => void script.openedUris.push(url),
      setKeepAwake: async (isEnabled) => void (script.isKeptAwake = isEnabled),
    },
  };
}

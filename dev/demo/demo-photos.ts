import { Asset } from "expo-asset";
import boilerAfter from "./photos/boiler-after.jpg";
import boilerBefore from "./photos/boiler-before.jpg";
import consumerUnit from "./photos/consumer-unit.jpg";
import gutter from "./photos/gutter.jpg";
import pipework from "./photos/pipework.jpg";
import radiator from "./photos/radiator.jpg";
import roofSolar from "./photos/roof-solar.jpg";
import tilesAfter from "./photos/tiles-after.jpg";
import tilesBefore from "./photos/tiles-before.jpg";
import wallCrack from "./photos/wall-crack.jpg";

const DEMO_PHOTO_ASSETS = {
  "boiler-before": boilerBefore,
  "boiler-after": boilerAfter,
  pipework,
  radiator,
  "wall-crack": wallCrack,
  "consumer-unit": consumerUnit,
  "tiles-before": tilesBefore,
  "tiles-after": tilesAfter,
  "roof-solar": roofSolar,
  gutter,
};

export type DemoPhotoName = keyof typeof DEMO_PHOTO_ASSETS;
export const DEMO_PHOTO_NAMES = Object.keys(DEMO_PHOTO_ASSETS) as DemoPhotoName[];

export function getDemoPhotoUrl(name: DemoPhotoName): string {
  return Asset.fromModule(DEMO_PHOTO_ASSETS[name]).uri;
}

export async function fetchDemoPhoto(name: DemoPhotoName): Promise<Uint8Array> {
  const response = await fetch(getDemoPhotoUrl(name));
  return new Uint8Array(await response.arrayBuffer());
}

import type { ReactElement } from "react";
import iconSource from "../../../assets/icon-in-app.png";
import { Image } from "./image";

export function AppIcon({ size }: { size: number }): ReactElement {
  return <Image source={iconSource} alt="" style={{ width: size, height: size, borderRadius: size * 0.225 }} />;
}

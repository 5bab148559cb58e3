import type { ReactElement } from "react";
import { View } from "react-native";
import { useImageUri } from "@/hooks/use-stored-image-uri";
import { cn } from "../ui/class-names";
import { Image } from "../ui/image";

interface CompanyImageProps {
  fileUri: string;
  /** Empty when the control around the image names it. */
  alt: string;
  className: string;
}

/** A logo or signature, uncropped and on white in both themes, as a report prints it. */
export function CompanyImage({ fileUri, alt, className }: CompanyImageProps): ReactElement {
  const uri = useImageUri(fileUri);
  return (
    <View className={cn("overflow-hidden border border-border bg-white", className)}>
      {!!uri && <Image source={{ uri }} alt={alt} contentFit="contain" cachePolicy="memory" style={{ flex: 1 }} />}
    </View>
  );
}

import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useDeviceServices } from "@/hooks/use-services";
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
  const { files } = useDeviceServices();
  const { data: uri } = useQuery({
    queryKey: ["company-image", fileUri],
    queryFn: () => files.resolveImageUri(fileUri),
    gcTime: 0,
  });
  return (
    <View className={cn("overflow-hidden border border-border bg-white", className)}>
      {!!uri && <Image source={{ uri }} alt={alt} contentFit="contain" cachePolicy="memory" style={{ flex: 1 }} />}
    </View>
  );
}

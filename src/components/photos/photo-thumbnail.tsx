import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import type { PhotoSource } from "@/domain/photo";
import { useThumbnailUri, type ThumbnailSize } from "@/hooks/use-photo-images";
import { cn } from "../ui/class-names";
import { Icon } from "../ui/icon";
import { Image } from "../ui/image";

const FADE_DURATION_MS = 120;

interface PhotoThumbnailProps {
  photo: PhotoSource;
  /** `small` suits a third of the screen's width, `large` the whole width. */
  size?: ThumbnailSize;
  contentFit?: "cover" | "contain";
  className?: string;
  style?: StyleProp<ViewStyle>;
}

/** A downscaled copy of `photo` with its markup. The parent sets its size and carries the accessibility label. */
export function PhotoThumbnail({
  photo,
  size = "small",
  contentFit = "cover",
  className,
  style,
}: PhotoThumbnailProps): ReactElement {
  const { t } = useTranslation("markup");
  const { data: uri, isError, refetch } = useThumbnailUri(photo, size);
  const [rebuiltUri, setRebuiltUri] = useState<string>();

  /** The system can empty the cache before the image loads. Each URI is rebuilt once, so a failure cannot loop. */
  async function rebuildThumbnail(): Promise<void> {
    if (uri !== rebuiltUri) {
      setRebuiltUri((await refetch()).data);
    }
  }

  return (
    <View className={cn("overflow-hidden bg-fill", className)} style={style}>
      {isError ? (
        <View accessible role="img" aria-label={t("unavailable.title")} className="flex-1 items-center justify-center">
          <Icon name="alert-circle-outline" size={26} tone="muted" />
        </View>
      ) : (
        <Image
          key={rebuiltUri}
          source={uri ? { uri } : null}
          recyclingKey={photo.filePath}
          contentFit={contentFit}
          // A disk cache would keep a copy after the photo is deleted.
          cachePolicy="memory"
          transition={FADE_DURATION_MS}
          alt=""
          accessible={false}
          onError={() => void rebuildThumbnail()}
          className="absolute inset-0"
        />
      )}
    </View>
  );
}

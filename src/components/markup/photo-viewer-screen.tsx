import type { SkFont } from "@shopify/react-native-skia";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ScopedTheme } from "uniwind";
import type { Photo } from "@/domain/photo";
import { navigateBack } from "@/hooks/navigation";
import { useMarkupFont } from "@/hooks/use-photo-images";
import { useJobPhotos } from "@/hooks/use-photos";
import { ErrorState } from "../ui/empty-state";
import { NotFoundScreen } from "../ui/not-found-screen";
import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { Skeleton } from "../ui/skeleton";
import { PhotoViewer } from "./photo-viewer";

interface LoadedViewerProps {
  photos: Photo[];
  initialPhotoId: string;
  font: SkFont;
}

/** Follows the current photo when the list changes. A deleted photo gives way to the one that takes its index. */
function LoadedViewer({ photos, initialPhotoId, font }: LoadedViewerProps): ReactElement {
  const [cursor, setCursor] = useState(() => ({
    photoId: initialPhotoId,
    index: photos.findIndex((photo) => photo.id === initialPhotoId),
  }));
  const photo = photos.find(({ id }) => id === cursor.photoId) ?? photos[Math.min(cursor.index, photos.length - 1)];
  const isLastPhotoDeleted = photos.length === 0 && cursor.index >= 0;

  useEffect(() => {
    if (isLastPhotoDeleted) {
      navigateBack();
    }
  }, [isLastPhotoDeleted]);

  if (!photo) {
    return isLastPhotoDeleted ? <View className="flex-1 bg-background" /> : <NotFoundScreen />;
  }
  return (
    <PhotoViewer
      photos={photos}
      photo={photo}
      font={font}
      onIndexChange={(index) => setCursor({ photoId: photos[index]?.id ?? photo.id, index })}
    />
  );
}

interface PhotoViewerScreenProps {
  jobId: string;
  photoId: string;
}

function ViewerContent({ jobId, photoId }: PhotoViewerScreenProps): ReactElement {
  const { t } = useTranslation();
  const photos = useJobPhotos(jobId);
  const font = useMarkupFont();
  if (photos.data && font.data) {
    return <LoadedViewer key={photoId} photos={photos.data} initialPhotoId={photoId} font={font.data} />;
  }
  const failedQuery = [photos, font].find((query) => query.isError);
  return (
    <Screen>
      <ScreenHeader />
      {failedQuery ? (
        <ErrorState error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />
      ) : (
        <View accessible aria-busy aria-label={t("loading")} className="flex-1 justify-center pb-56">
          <Skeleton className="aspect-[4/3] rounded-none bg-card" />
        </View>
      )}
    </Screen>
  );
}

/** Dark in both themes, so that nothing outshines the photo. */
export function PhotoViewerScreen(props: PhotoViewerScreenProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ScopedTheme theme="dark">
      {isFocused && <StatusBar style="light" />}
      <ViewerContent {...props} />
    </ScopedTheme>
  );
}

import type { SkFont } from "@shopify/react-native-skia";
import { Stack } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { findPair } from "@/domain/pairing";
import type { Photo } from "@/domain/photo";
import { usePhotoEdits } from "@/hooks/use-photo-edits";
import { useOriginalUri } from "@/hooks/use-photo-images";
import { openPairScreen } from "../photos/photo-routes";
import { Screen } from "../ui/screen";
import { MarkDeletedNotice } from "./mark-deleted-notice";
import { MarkupToolbar } from "./markup-toolbar";
import { NoteField } from "./note-field";
import { PhotoMenu } from "./photo-menu";
import { PhotoPager } from "./photo-pager";
import { PillButton } from "./pill-button";
import { TextMarkSheet } from "./text-mark-sheet";
import { UnsavedEditsGuard } from "./unsaved-edits-guard";
import { useMarkupEditor } from "./use-markup-editor";
import { ViewerActionRow } from "./viewer-action-row";
import { ViewerHeader } from "./viewer-header";

const styles = StyleSheet.create({ overlay: { pointerEvents: "box-none" } });

interface PhotoViewerProps {
  photos: Photo[];
  /** The element of `photos` that is on screen. */
  photo: Photo;
  font: SkFont;
  onIndexChange: (index: number) => void;
}

export function PhotoViewer({ photos, photo, font, onIndexChange }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(["common", "photos"]);
  const insets = useSafeAreaInsets();
  const edits = usePhotoEdits();
  const editor = useMarkupEditor(photo, edits, font);
  const isPhotoAvailable = !useOriginalUri(photo.filePath).isError;
  const [toolbarHeight, setToolbarHeight] = useState(0);
  const index = photos.indexOf(photo);
  const { jobId, pairId, pairRole } = photo;

  function showPhoto(nextIndex: number): void {
    Keyboard.dismiss();
    onIndexChange(nextIndex);
  }

  return (
    <Screen>
      {/* The iOS back swipe would take a stroke or a swipe that moves to the right. */}
      <Stack.Screen
        options={{ fullScreenGestureEnabled: false, gestureEnabled: editor.tool === null && !editor.selectedShape }}
      />
      <ViewerHeader
        photo={photo}
        index={index}
        photoCount={photos.length}
        editor={editor}
        menu={
          <PhotoMenu
            photo={{ ...photo, markup: editor.shapes }}
            pair={findPair(photos, pairId)}
            photoNumber={index + 1}
            isPhotoAvailable={isPhotoAvailable}
            edits={edits}
          />
        }
      />
      <View className="flex-1">
        <PhotoPager
          photos={photos}
          index={index}
          onIndexChange={showPhoto}
          font={font}
          store={edits.store}
          editor={editor}
        />
        <View className="absolute inset-x-4 top-2 gap-2" style={styles.overlay}>
          <UnsavedEditsGuard edits={edits} />
          {editor.activity === "markDeleted" && <MarkDeletedNotice editor={editor} />}
          {pairId && pairRole && editor.tool === null && (
            <PillButton
              icon="link"
              label={t(`common:pairRole.${pairRole}`)}
              accessibilityHint={t("photos:actions.viewPair")}
              onPress={() => openPairScreen(jobId, pairId)}
              className="self-start"
            />
          )}
        </View>
      </View>
      {/* The keyboard covers the toolbar and lifts the note. */}
      <KeyboardStickyView offset={{ opened: toolbarHeight }}>
        <View className="gap-2 bg-background px-4 py-2">
          <ViewerActionRow
            editor={editor}
            isPhotoAvailable={isPhotoAvailable}
            index={index}
            photoCount={photos.length}
            onIndexChange={showPhoto}
          />
          <NoteField key={photo.id} photo={photo} edits={edits} />
        </View>
        <View
          onLayout={(event) => setToolbarHeight(event.nativeEvent.layout.height)}
          className="bg-background px-4"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          <MarkupToolbar editor={editor} disabled={!isPhotoAvailable} />
        </View>
      </KeyboardStickyView>
      <TextMarkSheet editor={editor} font={font} />
    </Screen>
  );
}

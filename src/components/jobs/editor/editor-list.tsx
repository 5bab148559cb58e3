import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useJobFormSession } from "@/hooks/use-job-form";
import type { PhotoCapture } from "@/hooks/use-photo-capture";
import { PhotoGridHeader } from "../../photos/photo-grid-header";
import { PhotoGridRow } from "../../photos/photo-grid-row";
import type { PhotoGrid } from "../../photos/use-photo-grid";
import { Card } from "../../ui/card";
import { Row } from "../../ui/row";
import { NewEntryRow, NewTaskRow } from "./add-rows";
import { EditorCell, EditorItemsContext } from "./editor-cell";
import type { EditorItem } from "./editor-items";
import { EntryRow } from "./entry-row";
import { SectionHeading } from "./section-heading";
import { TaskDragProvider } from "./task-drag";
import { TaskRow } from "./task-row";
import type { EditorListRef } from "./use-editor-scroll";

/** Space between the focused input and the keyboard; it clears the bottom bar. */
const KEYBOARD_CLEARANCE = 112;
const TASK_ROW_HEIGHT = 53;
/** Keeps a short worksheet mounted whole, so that its section pills jump to measured positions. */
const DRAW_DISTANCE = 600;

/** FlashList keeps 0.6 of `drawDistance` behind the scroll direction, and must not recycle the dragged row's cell. */
function getDrawDistance(dragScrollDistance: number): number {
  return DRAW_DISTANCE * (1 + Math.ceil((2 * Math.abs(dragScrollDistance)) / DRAW_DISTANCE));
}

function EditorScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

function ExpandCard(): ReactElement {
  const { t } = useTranslation("editor");
  const session = useJobFormSession();
  return (
    <Card className="mx-4 mt-3">
      <Row
        icon="clipboard"
        title={t("expand.title")}
        subtitle={t("expand.subtitle")}
        onPress={() => session.updateDetails({ kind: "worksheet" })}
      />
    </Card>
  );
}

interface EditorListProps {
  listRef: EditorListRef;
  items: EditorItem[];
  overview: ReactElement;
  grid: PhotoGrid;
  capture: PhotoCapture;
  canExpand: boolean;
  onScroll: ScrollViewProps["onScroll"];
}

export function EditorList({
  listRef,
  items,
  overview,
  grid,
  capture,
  canExpand,
  onScroll,
}: EditorListProps): ReactElement {
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCE);

  /** An added row pushes the input down, so the list follows it to keep it above the keyboard. */
  function followNewTaskRow(): void {
    requestAnimationFrame(() => {
      const list = listRef.current;
      list?.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + TASK_ROW_HEIGHT, animated: true });
    });
  }

  function renderContent(item: EditorItem): ReactElement {
    switch (item.type) {
      case "details":
        return overview;
      case "heading":
        return <SectionHeading section={item.section} />;
      case "task":
        return <TaskRow section={item.section} rowId={item.rowId} rowIndex={item.rowIndex} />;
      case "newTask":
        return <NewTaskRow section={item.section} isFirst={item.isFirst} onAdded={followNewTaskRow} />;
      case "entry":
        return <EntryRow section={item.section} rowId={item.rowId} rowIndex={item.rowIndex} />;
      case "newEntry":
        return <NewEntryRow section={item.section} isFirst={item.isFirst} />;
      case "photoHeader":
        return (
          <View className="pt-3">
            <PhotoGridHeader grid={grid} capture={capture} />
          </View>
        );
      case "photoRow":
        return <PhotoGridRow grid={grid} row={item.row} />;
    }
  }

  return (
    <TaskDragProvider listRef={listRef} onScrolled={(distance) => setDrawDistance(getDrawDistance(distance))}>
      <EditorItemsContext value={items}>
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => `${item.section}:${item.type}`}
          renderItem={({ item }) => <View className="px-4">{renderContent(item)}</View>}
          renderScrollComponent={EditorScrollView}
          CellRendererComponent={EditorCell}
          ListFooterComponent={<View className="pb-4">{canExpand && <ExpandCard />}</View>}
          drawDistance={drawDistance}
          // Anchoring to the first visible row would scroll the list when that row is reordered.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          onScroll={onScroll}
        />
      </EditorItemsContext>
    </TaskDragProvider>
  );
}

import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type RefObject } from "react";
import { Keyboard, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { isTaskSection } from "@/domain/job-form/job-form";
import type { FormError } from "@/domain/job-form/validation";
import { useJobFormSession } from "@/hooks/use-job-form";
import type { EditorItem, EditorSection } from "./editor-items";

/** The scroll offset at which the large title has left the screen. */
const TITLE_HEIGHT = 40;
/** A section becomes current when its heading is this close to the top edge. */
const SECTION_THRESHOLD = 32;
/** `scrollToIndex` stops short of the end by the padding of the list's footer. */
const END_THRESHOLD = 24;

export type EditorListRef = RefObject<FlashListRef<EditorItem> | null>;

interface EditorScroll {
  currentSection: EditorSection;
  isTitleHidden: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToSection: (section: EditorSection) => void;
  /** Centres the photo's row once the pending changes to the list are rendered. */
  scrollToPhoto: (photoId: string) => void;
  /** Scrolls to the invalid detail or row, and opens its sheet if it has one. */
  revealError: (error: FormError) => void;
}

function findSectionAt(list: FlashListRef<EditorItem>, items: EditorItem[], offset: number): EditorSection {
  let index = Math.max(0, list.getFirstVisibleIndex());
  while ((list.getLayout(index + 1)?.y ?? Infinity) <= offset) {
    index += 1;
  }
  return items[index]?.section ?? "details";
}

function containsPhoto(item: EditorItem, photoId: string): boolean {
  return (
    item.type === "photoRow" && item.row.cells.some((cell) => typeof cell !== "string" && cell.photo.id === photoId)
  );
}

export function useEditorScroll(listRef: EditorListRef, items: EditorItem[]): EditorScroll {
  const session = useJobFormSession();
  const [currentSection, setCurrentSection] = useState<EditorSection>("details");
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const requestedSection = useRef<EditorSection>("photos");
  const findSectionIndex = (section: EditorSection): number => items.findIndex((item) => item.section === section);

  function scrollToSection(section: EditorSection): void {
    Keyboard.dismiss();
    requestedSection.current = section;
    setCurrentSection(section);
    void listRef.current?.scrollToIndex({ index: findSectionIndex(section), animated: true });
  }

  function scrollToPhoto(photoId: string): void {
    requestAnimationFrame(() => {
      const list = listRef.current;
      const item = list?.props.data?.find((candidate) => containsPhoto(candidate, photoId));
      if (item) {
        list?.scrollToItem({ item, viewPosition: 0.5 });
      }
    });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    if (!list) {
      return;
    }
    const offset = nativeEvent.contentOffset.y;
    setIsTitleHidden(offset > TITLE_HEIGHT);
    // The last sections cannot reach the top edge, so at the end of the list the requested one is current.
    const distanceToEnd = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset;
    if (offset > 0 && distanceToEnd <= END_THRESHOLD) {
      const isRequestedVisible = findSectionIndex(requestedSection.current) >= list.getFirstVisibleIndex();
      setCurrentSection(isRequestedVisible ? requestedSection.current : "photos");
    } else {
      setCurrentSection(findSectionAt(list, items, offset + SECTION_THRESHOLD));
    }
  }

  function revealError(error: FormError): void {
    if (error.section === "details") {
      scrollToSection("details");
      session.setSheet(error.field === "dates" ? { type: "dates" } : null);
      return;
    }
    const index = items.findIndex((item) => "rowId" in item && item.rowId === error.rowId);
    void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.3 });
    if (!isTaskSection(error.section)) {
      session.setSheet({ type: error.section, rowId: error.rowId, mode: "fix" });
    }
  }

  return { currentSection, isTitleHidden, onScroll, scrollToSection, scrollToPhoto, revealError };
}

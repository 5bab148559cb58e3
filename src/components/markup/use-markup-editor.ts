import type { SkFont } from "@shopify/react-native-skia";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useStore } from "zustand";
import type { MarkupColor, MarkupShape, MarkupTool } from "@/domain/markup";
import { expandRect, getCanvasSize, isPointInRect, scalePoint, type Point } from "@/domain/markup/geometry";
import {
  addVersion,
  canRedo,
  canUndo,
  createHistory,
  getCurrentShapes,
  redoVersion,
  undoVersion,
  type MarkupHistory,
} from "@/domain/markup/history";
import { findShapeIndex } from "@/domain/markup/hit-test";
import { createCenteredText, omitShape, putShape } from "@/domain/markup/shape-editing";
import type { Photo } from "@/domain/photo";
import type { PhotoEdits } from "@/hooks/use-photo-edits";
import { playTapHaptic } from "../ui/haptics";

/** What the user is doing with the current photo. It ends when the photo changes. */
type Activity =
  | { kind: "idle" }
  | { kind: "showingOriginal" }
  | { kind: "selecting"; index: number }
  | { kind: "addingText"; center: Point }
  | { kind: "editingText"; index: number }
  | { kind: "markDeleted" };

export interface MarkupEditor {
  shapes: MarkupShape[];
  activity: Activity["kind"];
  tool: MarkupTool | null;
  /** The colour of the selected mark, or of the next one. */
  color: MarkupColor;
  selectedIndex: number | null;
  selectedShape: MarkupShape | null;
  canUndo: boolean;
  canRedo: boolean;
  /** Turns the tool off when it is already on. */
  toggleTool(tool: MarkupTool): void;
  setColor(color: MarkupColor): void;
  toggleOriginal(): void;
  /** `tolerance` is in canvas units. */
  handleTap(imagePoint: Point, tolerance: number): void;
  selectNextShape(): void;
  endActivity(): void;
  /** Replaces the shape at `index`, or appends `shape` when `index` is null. */
  commitShape(index: number | null, shape: MarkupShape): void;
  startAddingText(center: Point): void;
  startEditingText(): void;
  /** Empty `text` deletes the edited mark. */
  commitText(text: string): void;
  deleteSelectedShape(): void;
  undo(): void;
  redo(): void;
}

export function useMarkupEditor(photo: Photo, edits: PhotoEdits, font: SkFont): MarkupEditor {
  const history = useStore(edits.store, (state) => state.histories[photo.id]) ?? createHistory(photo.markup);
  const [tool, setTool] = useState<MarkupTool | null>(null);
  const [inkColor, setInkColor] = useState<MarkupColor>("red");
  const [activity, setActivity] = useState<Activity>({ kind: "idle" });
  const [activityPhotoId, setActivityPhotoId] = useState(photo.id);
  if (activityPhotoId !== photo.id) {
    setActivityPhotoId(photo.id);
    setActivity({ kind: "idle" });
  }

  const shapes = getCurrentShapes(history);
  const metrics = { size: getCanvasSize(photo), font };
  const selectedIndex = "index" in activity ? activity.index : null;
  const selectedShape = selectedIndex === null ? null : (shapes[selectedIndex] ?? null);

  function selectShape(index: number | null): void {
    setActivity(index === null ? { kind: "idle" } : { kind: "selecting", index });
  }

  function updateShapes(update: (currentShapes: MarkupShape[]) => MarkupShape[]): void {
    edits.updateMarkup(photo, (current) => addVersion(current, update(getCurrentShapes(current))));
  }

  function moveInHistory(move: (current: MarkupHistory) => MarkupHistory): void {
    selectShape(null);
    edits.updateMarkup(photo, move);
  }

  function commitShape(index: number | null, shape: MarkupShape): void {
    updateShapes((currentShapes) => putShape(currentShapes, index, shape));
    selectShape(index);
  }

  function deleteSelectedShape(): void {
    updateShapes((currentShapes) => omitShape(currentShapes, selectedIndex));
    setActivity({ kind: "markDeleted" });
  }

  function handleTap(imagePoint: Point, tolerance: number): void {
    Keyboard.dismiss();
    if (activity.kind === "showingOriginal") {
      return;
    }
    const index = findShapeIndex(shapes, imagePoint, metrics, { tolerance, includesInterior: tool !== "text" });
    if (index === null) {
      const touchArea = expandRect({ x: 0, y: 0, ...metrics.size }, tolerance);
      const isOnImage = isPointInRect(scalePoint(imagePoint, metrics.size), touchArea);
      const addsText = tool === "text" && selectedIndex === null && isOnImage;
      setActivity(addsText ? { kind: "addingText", center: imagePoint } : { kind: "idle" });
    } else {
      playTapHaptic();
      const editsText = index === selectedIndex && selectedShape?.type === "text";
      setActivity({ kind: editsText ? "editingText" : "selecting", index });
    }
  }

  function commitText(text: string): void {
    if (activity.kind === "addingText" && text !== "") {
      commitShape(null, createCenteredText(text, inkColor, activity.center, metrics));
      selectShape(shapes.length);
    } else if (selectedShape?.type !== "text") {
      selectShape(null);
    } else if (text === "") {
      deleteSelectedShape();
    } else {
      commitShape(selectedIndex, { ...selectedShape, text });
    }
  }

  return {
    shapes,
    activity: activity.kind,
    tool,
    color: selectedShape?.color ?? inkColor,
    selectedIndex,
    selectedShape,
    canUndo: canUndo(history),
    canRedo: canRedo(history),
    handleTap,
    commitShape,
    commitText,
    deleteSelectedShape,
    toggleTool(pressedTool) {
      setTool(pressedTool === tool ? null : pressedTool);
      selectShape(null);
    },
    setColor(color) {
      setInkColor(color);
      if (selectedShape) {
        commitShape(selectedIndex, { ...selectedShape, color });
      }
    },
    toggleOriginal: () => setActivity({ kind: activity.kind === "showingOriginal" ? "idle" : "showingOriginal" }),
    selectNextShape: () => selectShape(shapes.length === 0 ? null : ((selectedIndex ?? -1) + 1) % shapes.length),
    endActivity: () => selectShape(null),
    startAddingText: (center) => setActivity({ kind: "addingText", center }),
    startEditingText() {
      if (selectedIndex !== null) {
        setActivity({ kind: "editingText", index: selectedIndex });
      }
    },
    undo: () => moveInHistory(undoVersion),
    redo: () => moveInHistory(redoVersion),
  };
}

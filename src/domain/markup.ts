import { z } from "zod";

export const MARKUP_COLORS = ["red", "yellow", "green", "blue", "white"] as const;
export type MarkupColor = (typeof MARKUP_COLORS)[number];

const colorSchema = z.enum(MARKUP_COLORS);
const coordinateSchema = z.number().min(0).max(1);
const pointSchema = z.object({ x: coordinateSchema, y: coordinateSchema });

/** Coordinates are fractions of the image's width and height. */
export const markupShapeSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.enum(["arrow", "rectangle", "circle"]),
    color: colorSchema,
    start: pointSchema,
    end: pointSchema,
  }),
  z.object({ type: z.literal("freehand"), color: colorSchema, points: z.array(pointSchema).min(1) }),
  z.object({ type: z.literal("text"), color: colorSchema, position: pointSchema, text: z.string().min(1) }),
]);

export type MarkupShape = z.infer<typeof markupShapeSchema>;
export type TextShape = Extract<MarkupShape, { type: "text" }>;
export type MarkupTool = MarkupShape["type"];
export type DrawingTool = Exclude<MarkupTool, "text">;

export const MARKUP_TOOLS = ["arrow", "rectangle", "circle", "freehand", "text"] as const satisfies MarkupTool[];

export const MAX_MARKUP_TEXT_LENGTH = 200;

import type { ImportAction } from "@/domain/customer-import/import-preview";
import type { Tone } from "../../ui/tone";

export const ACTION_TONES: Record<ImportAction, Tone> = { new: "success", update: "info", error: "danger" };

import { extendTailwindMerge } from "tailwind-merge";

/** Joins class names; a later class overrides an earlier one that sets the same property. */
export const cn = extendTailwindMerge<"border-curve">({
  extend: {
    theme: { radius: ["card", "sheet"], "font-weight": ["regular"] },
    classGroups: { "border-curve": ["border-continuous"] },
  },
});

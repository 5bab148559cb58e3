import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { cn } from "./class-names";
import { TEXT_TONE_CLASSES, type TextTone } from "./tone";

const textVariants = cva("", {
  variants: {
    variant: {
      largeTitle: "font-bold text-[34px] leading-[40px] tracking-[-0.8px]",
      title: "font-bold text-[26px] leading-[32px] tracking-[-0.6px]",
      heading: "font-bold text-[20px] leading-[26px] tracking-[-0.3px]",
      body: "font-regular text-[17px] leading-[24px] tracking-[-0.2px]",
      secondary: "font-regular text-[15px] leading-[20px] tracking-[-0.1px]",
      caption: "font-regular text-[13px] leading-[18px]",
    },
    weight: { medium: "font-medium", semibold: "font-semibold", bold: "font-bold" },
  },
  defaultVariants: { variant: "body" },
});

interface TextProps extends NativeTextProps, VariantProps<typeof textVariants> {
  tone?: TextTone;
}

export function Text({ variant, weight, tone = "foreground", className, ...props }: TextProps): ReactElement {
  const isTitle = variant === "largeTitle" || variant === "title";
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? 1.4 : 2}
      className={cn(textVariants({ variant, weight }), TEXT_TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}

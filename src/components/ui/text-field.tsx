import type { ComponentRef, ReactElement, ReactNode, Ref } from "react";
import { TextInput as NativeTextInput, View, type TextInputProps as NativeTextInputProps } from "react-native";
import { cn } from "./class-names";
import { Text } from "./text";

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

/** An unlabelled input in the body style; give it an `aria-label`. A multiline input grows with its text. */
export function TextInput({ className, multiline, ...props }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      multiline={multiline}
      maxFontSizeMultiplier={2}
      placeholderTextColorClassName="accent-muted"
      cursorColorClassName="accent-primary"
      className={cn(
        "min-w-0 p-0 font-regular text-[17px] tracking-[-0.2px] text-foreground",
        multiline && "align-top leading-[24px]",
        className,
      )}
      {...props}
    />
  );
}

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  trailing?: ReactNode;
}

/** A labelled input with its error below. Place it in a `Card` or a `RowGroup`. */
export function TextField({ label, error, trailing, className, ...props }: TextFieldProps): ReactElement {
  return (
    <View>
      <View className="flex-row items-center">
        <View className="flex-1 pt-2.5">
          <Text aria-hidden variant="caption" tone={error ? "danger" : "muted"} className="px-3.5">
            {label}
          </Text>
          {/* The input's padding extends over the label, so that the whole field is one touch target. */}
          <TextInput aria-label={label} className={cn("-mt-7 min-h-[62px] px-3.5 pb-2.5 pt-7", className)} {...props} />
        </View>
        {trailing}
      </View>
      {!!error && (
        <Text role="alert" variant="caption" tone="danger" className="-mt-1 px-3.5 pb-2.5">
          {error}
        </Text>
      )}
    </View>
  );
}

import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../ui/button";
import { TextField } from "../ui/text-field";

interface PasswordFieldProps extends ComponentProps<typeof TextField> {
  isVisible: boolean;
  /** Shows the button that reveals the text, in place of `trailing`. */
  onVisibilityChange?: (isVisible: boolean) => void;
}

export function PasswordField({ isVisible, onVisibilityChange, trailing, ...props }: PasswordFieldProps): ReactElement {
  const { t } = useTranslation("backup");
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      // iOS would otherwise edit the revealed text, which changes the password.
      smartInsertDelete={false}
      trailing={
        onVisibilityChange ? (
          <IconButton
            variant="plain"
            tone="muted"
            icon={isVisible ? "eye-off-outline" : "eye-outline"}
            label={t(isVisible ? "password.hide" : "password.show")}
            onPress={() => onVisibilityChange(!isVisible)}
            className="mr-1"
          />
        ) : (
          trailing
        )
      }
      {...props}
    />
  );
}

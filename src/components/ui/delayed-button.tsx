import { useEffect, useState, type ComponentProps, type ReactElement } from "react";
import { Button } from "./button";

const DOUBLE_TAP_INTERVAL_MS = 400;

/** A button that takes the position of the one just pressed. It is disabled until a double tap would have ended. */
export function DelayedButton({ disabled, ...props }: ComponentProps<typeof Button>): ReactElement {
  const [isDelayOver, setIsDelayOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayOver(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} disabled={disabled || !isDelayOver} />;
}

import type { ReactElement } from "react";
import { useErrorMessage } from "@/hooks/use-language";
import { Banner } from "../../ui/banner";

export function ImportErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error && <Banner tone="danger" icon="alert-circle" title={getErrorMessage(error)} />;
}

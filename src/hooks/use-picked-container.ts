import { useEffect, useState } from "react";
import { deleteContainerFile, pickContainerFile, type ContainerFile } from "@/services/backup/container-file";
import type { OpenedContainer } from "@/services/backup/open-container";
import { useAppMutation } from "./use-app-mutation";
import { useDeviceServices } from "./use-services";

export interface PickedContainer {
  file: ContainerFile | null;
  /** Null until the password has opened `file`. */
  container: OpenedContainer | null;
  /** Also true while the picked file is copied. */
  isPicking: boolean;
  /** Why the last picked file was refused. */
  error: Error | null;
  /** Drops the current file and opens the document picker. */
  pick: () => void;
  setContainer: (container: OpenedContainer) => void;
  clear: () => void;
}

export function usePickedContainer(): PickedContainer {
  const device = useDeviceServices();
  const [file, setFile] = useState<ContainerFile | null>(null);
  const [container, setContainer] = useState<OpenedContainer | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const picking = useAppMutation({
    mutationFn: () => pickContainerFile(device),
    onSuccess: setFile,
    onError: setError,
  });

  // The copy is as large as all the user's data, so it does not wait for the next start-up.
  useEffect(() => (file ? () => void deleteContainerFile(device, file) : undefined), [device, file]);

  function clear(): void {
    setFile(null);
    setError(null);
  }

  return {
    file,
    // A password check may finish after its file was dropped.
    container: container?.uri === file?.uri ? container : null,
    isPicking: picking.isPending,
    error,
    pick() {
      clear();
      picking.mutate();
    },
    setContainer,
    clear,
  };
}

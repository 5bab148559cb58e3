import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Job } from "@/domain/job";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useContainerTask } from "@/hooks/use-container-task";
import { useJob } from "@/hooks/use-jobs";
import { useServiceContext } from "@/hooks/use-services";
import { shareContainerFile } from "@/services/backup/container-file";
import { createBackup, createPackage, type CreatedContainer } from "@/services/backup/create-container";
import { QueryScreen } from "../ui/query-screen";
import { Screen } from "../ui/screen";
import { ScreenHeader } from "../ui/screen-header";
import { CreateForm } from "./create-form";
import { CreatedBackup, CreatedPackage } from "./created-container";

/** Creates the package of `job`, or a backup when it is null. */
function CreateScreen({ job }: { job: Job | null }): ReactElement {
  const { t } = useTranslation("backup");
  const context = useServiceContext();
  const [file, setFile] = useState<CreatedContainer | null>(null);
  const sharing = useAppMutation({
    mutationFn: (sharedFile: CreatedContainer) => shareContainerFile(context.device, sharedFile),
  });
  const task = useContainerTask(
    (options, password: string) =>
      job ? createPackage(context, job.id, password, options) : createBackup(context, password, options),
    (createdFile) => {
      setFile(createdFile);
      sharing.mutate(createdFile);
    },
  );
  const Created = job ? CreatedPackage : CreatedBackup;

  return (
    <Screen>
      <ScreenHeader title={t(job ? "create.package.title" : "create.backup.title")} subtitle={job?.title} />
      {file ? (
        <Created file={file} onShare={() => sharing.mutate(file)} />
      ) : (
        <CreateForm jobId={job?.id ?? null} task={task} />
      )}
    </Screen>
  );
}

export function CreateBackupScreen(): ReactElement {
  return <CreateScreen job={null} />;
}

export function CreatePackageScreen({ jobId }: { jobId: string }): ReactElement {
  return <QueryScreen query={useJob(jobId)}>{(job) => <CreateScreen job={job} />}</QueryScreen>;
}

import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Customer } from "@/domain/customer";
import { JOB_KINDS, type JobKind } from "@/domain/job";
import { navigateToJob } from "@/hooks/navigation";
import { useAppMutation } from "@/hooks/use-app-mutation";
import { useErrorMessage } from "@/hooks/use-language";
import { useServiceContext } from "@/hooks/use-services";
import { createJob } from "@/services/jobs/create-job";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { OptionCard } from "../ui/option-card";
import { Sheet } from "../ui/sheet";
import { TextField } from "../ui/text-field";
import { useDeferredAction } from "../ui/use-deferred-action";

const KIND_ICONS = { quick: "flash", worksheet: "clipboard" } as const;

interface NewJobSheetProps {
  isOpen: boolean;
  onClose: () => void;
  customer?: Pick<Customer, "id" | "name">;
}

/** Creates a job and opens its editor. A title typed before closing is still there when the sheet reopens. */
export function NewJobSheet({ isOpen, onClose, customer }: NewJobSheetProps): ReactElement {
  const { t } = useTranslation(["jobs", "common"]);
  const context = useServiceContext();
  const getErrorMessage = useErrorMessage();
  const { closeAndRun, onClosed } = useDeferredAction(onClose);
  const [title, setTitle] = useState("");
  const [kind, setKind] = useState<JobKind>("quick");
  const [error, setError] = useState<Error | null>(null);

  const creation = useAppMutation({
    mutationFn: () => createJob(context, { title, kind, customerId: customer?.id }),
    onError: setError,
    onSuccess(job) {
      closeAndRun(() => navigateToJob(job.id));
      setTitle("");
    },
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      title={t("newJob.title")}
      subtitle={customer?.name}
      footer={<Button label={t("newJob.create")} onPress={() => creation.mutate()} />}
    >
      <Card>
        <TextField
          autoFocus
          label={t("newJob.titleLabel")}
          placeholder={t("newJob.titlePlaceholder")}
          value={title}
          error={error && getErrorMessage(error)}
          autoCapitalize="sentences"
          returnKeyType="done"
          onChangeText={(text) => {
            setTitle(text);
            setError(null);
          }}
          onSubmitEditing={() => creation.mutate()}
        />
      </Card>
      <View role="radiogroup" className="flex-row gap-2.5">
        {JOB_KINDS.map((option) => (
          <OptionCard
            key={option}
            icon={KIND_ICONS[option]}
            title={t(`common:jobKind.${option}`)}
            description={t(`newJob.${option}`)}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

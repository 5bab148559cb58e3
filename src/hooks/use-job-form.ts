import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useStore } from "zustand";
import { findRow, type FormRow, type RowSection } from "@/domain/job-form/job-form";
import { openJobFormSession, type JobFormSession } from "@/store/job-form-session";
import type { JobFormState } from "@/store/job-form-store";
import { useServiceContext } from "./use-services";

export const JobFormSessionProvider = createContext<JobFormSession | null>(null);

/** Loads once and ignores database changes. Two editors of one job share the cached session, so neither goes stale. */
export function useJobFormSessionQuery(jobId: string): UseQueryResult<JobFormSession | null> {
  const context = useServiceContext();
  return useQuery({
    queryKey: ["jobFormSession", context.dataDirectory, jobId],
    queryFn: () => openJobFormSession(context, jobId),
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useJobFormSession(): JobFormSession {
  const session = use(JobFormSessionProvider);
  if (!session) {
    throw new Error("useJobFormSession was called outside JobFormSessionProvider");
  }
  return session;
}

export function useJobForm<Value>(selector: (state: JobFormState) => Value): Value {
  return useStore(useJobFormSession().store, selector);
}

export function useFormRow<Section extends RowSection>(section: Section, rowId: string): FormRow<Section> | undefined {
  return useJobForm(({ form }) => findRow(form, section, rowId));
}

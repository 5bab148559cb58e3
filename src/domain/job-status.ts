import type { JobStatus } from "./job";

export type JobChange = "titleChanged" | "contentChanged";
export type JobEvent = JobChange | "markedReady" | "handedOver";

export function getNextJobStatus(status: JobStatus, event: JobEvent): JobStatus {
  switch (event) {
    case "titleChanged":
      return status === "handed_over" ? "in_progress" : status;
    case "contentChanged":
      return status === "ready" ? "ready" : "in_progress";
    case "markedReady":
      return status === "handed_over" ? "handed_over" : "ready";
    case "handedOver":
      return "handed_over";
  }
}

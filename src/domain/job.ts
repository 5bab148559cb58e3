export const JOB_KINDS = ["quick", "worksheet"] as const;
export type JobKind = (typeof JOB_KINDS)[number];

export const JOB_STATUSES = ["draft", "in_progress", "ready", "handed_over"] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const SEVERITIES = ["low", "medium", "high"] as const;
export type Severity = (typeof SEVERITIES)[number];

/** Fields that end in `At` are ISO 8601 instants in UTC. */
export interface Job {
  id: string;
  kind: JobKind;
  title: string;
  customerId: string | null;
  siteAddress: string | null;
  lat: number | null;
  lng: number | null;
  startAt: string | null;
  endAt: string | null;
  status: JobStatus;
  /** Incremented by every change to the job, its sections or its photos. */
  revision: number;
  /** Never decremented, so the number of a deleted defect is not reused. */
  nextDefectNumber: number;
  createdAt: string;
  updatedAt: string;
}

export interface WorkItem {
  id: string;
  description: string;
  done: boolean;
}

export interface ChecklistItem {
  id: string;
  label: string;
  checked: boolean;
}

export interface Defect {
  id: string;
  defectNumber: number;
  description: string;
  severity: Severity;
  /** May name a photo that is still queued; readers skip ids without a photo row. */
  photoIds: string[];
  resolved: boolean;
  location: string | null;
  /** Calendar date, `yyyy-MM-dd`. */
  dueDate: string | null;
  isOutOfScope: boolean;
}

export interface TimeEntry {
  id: string;
  /** Calendar date, `yyyy-MM-dd`. */
  date: string;
  minutes: number;
  note: string | null;
}

export interface Material {
  id: string;
  name: string;
  quantity: number;
  unit: string;
}

/** The worksheet sections of one job, each in display order. */
export interface JobSections {
  workItems: WorkItem[];
  defects: Defect[];
  checklistItems: ChecklistItem[];
  timeEntries: TimeEntry[];
  materials: Material[];
}

import { addDays } from "date-fns/addDays";
import { toCalendarDate } from "@/i18n/format";
import type { JobDescriptionInput } from "../job-description/schema";

/** A `path` is the name of a demo photo, or "logo". */
export interface DemoJob extends JobDescriptionInput {
  /** Days between the job's last change and today. */
  ageInDays: number;
  isReady?: boolean;
}

const getDate = (dayOffset: number): string => toCalendarDate(addDays(new Date(), dayOffset));
const getNoon = (dayOffset: number): string => `${getDate(dayOffset)}T12:00:00`;

/** A week of work, oldest first. */
export const DEMO_JOBS: DemoJob[] = [
  {
    ageInDays: 6,
    company: {
      name: "Northgate Heating Ltd",
      addressLines: ["Unit 4, Foundry Yard", "Bristol BS2 0XX"],
      taxId: "GB 000 0000 00",
      phone: "0117 496 0100",
      email: "office@northgate.example",
      contractorName: "Sam Reid",
      logoPath: "logo",
    },
    customer: { name: "Brook Primary School", address: "School Road, Bristol", email: "office@brook.example" },
    job: { kind: "quick", title: "Gutter repair", siteAddress: "School Road, Bristol" },
    photos: [{ path: "gutter", note: "Joint resealed and downpipe cleared." }],
    report: { type: "photo" },
  },
  {
    ageInDays: 4,
    customer: { name: "Orchard Farm", contactPerson: "Jo Whitlock", address: "Long Ashton", phone: "0117 496 0871" },
    job: { title: "Solar install", siteAddress: "Orchard Farm, Long Ashton", startAt: getNoon(-5), endAt: getNoon(-4) },
    workItems: [
      { description: "Mount 12 panels on the south roof", done: true },
      { description: "Connect the inverter and isolator", done: true },
    ],
    timeEntries: [
      { date: getDate(-5), minutes: 450, note: "Rails and panels" },
      { date: getDate(-4), minutes: 240, note: "Wiring and test" },
    ],
    materials: [{ name: "Solar cable, 6 mm²", quantity: 42, unit: "m" }],
    photos: [{ path: "roof-solar" }, { path: "consumer-unit", note: "New breaker labelled." }, { path: "gutter" }],
    report: { type: "handover", closingNote: "Workmanship is guaranteed for two years." },
    acceptance: { signerName: "Jo Whitlock" },
  },
  {
    ageInDays: 2,
    job: { kind: "quick", title: "Leaking outside tap" },
  },
  {
    ageInDays: 1,
    isReady: true,
    customer: { name: "The Old Bakery", contactPerson: "Priya Shah", address: "3 Church Street, Bristol" },
    job: { kind: "quick", title: "Bathroom refit", siteAddress: "3 Church Street, Bristol" },
    photos: [{ path: "tiles-before" }, { path: "tiles-after" }],
    pairs: [{ beforeIndex: 0, afterIndex: 1 }],
  },
  {
    ageInDays: 0,
    customer: {
      name: "Harbour Lettings",
      contactPerson: "Alex Morgan",
      address: "8 Quay Street, Bristol",
      phone: "0117 496 0233",
      email: "alex@harbour.example",
    },
    job: {
      title: "Boiler swap",
      siteAddress: "14 Mill Lane, Bristol",
      lat: 51.45451,
      lng: -2.58791,
      startAt: getNoon(-2),
      endAt: getNoon(0),
    },
    workItems: ["Remove old boiler", "Fit 30 kW combi and flue", "Flush and balance radiators"].map((description) => ({
      description,
      done: true,
    })),
    defects: [
      {
        description: "Cracked plaster by the flue. To be filled and painted once dry.",
        location: "Kitchen",
        dueDate: getDate(14),
        photoIndexes: [4],
      },
    ],
    checklistItems: ["Gas tightness test", "Flue gas analysis"].map((label) => ({ label, checked: true })),
    timeEntries: [
      { date: getDate(-2), minutes: 210, note: "Strip out" },
      { date: getDate(0), minutes: 375, note: "Boiler, flue and commissioning" },
    ],
    materials: [
      { name: "Combi boiler, 30 kW", quantity: 1, unit: "pc" },
      { name: "Copper pipe, 22 mm", quantity: 6.5, unit: "m" },
    ],
    photos: [
      { path: "boiler-before", note: "Old boiler, leaking at the heat exchanger." },
      { path: "boiler-after", note: "New 30 kW combi with new pipework." },
      {
        path: "pipework",
        note: "System refilled and pressure tested.",
        markup: [
          { type: "circle", color: "yellow", start: { x: 0.2, y: 0.04 }, end: { x: 0.51, y: 0.45 } },
          { type: "arrow", color: "red", start: { x: 0.18, y: 0.8 }, end: { x: 0.26, y: 0.47 } },
          { type: "text", color: "red", position: { x: 0.05, y: 0.83 }, text: "1.4 bar when cold" },
        ],
      },
      { path: "radiator" },
      { path: "wall-crack" },
      { path: "consumer-unit" },
    ],
    pairs: [{ beforeIndex: 0, afterIndex: 1 }],
  },
];

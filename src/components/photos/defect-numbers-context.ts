import { createContext } from "react";

/** By photo id, the numbers of the defects that use the photo, such as "3, 7". Empty outside the job editor. */
export const DefectNumbersContext = createContext<Partial<Record<string, string>>>({});

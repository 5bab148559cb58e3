import type { CustomerFields } from "../customer";
import { cleanCellText } from "./cell-text";

/** The identifying fields in lower case; "" stands for an empty field. */
interface MatchKeys {
  name: string;
  email: string;
  externalRef: string;
}

interface MatchIndex<Item> {
  add(item: Item, keys: MatchKeys): void;
  /** The items with the same `externalRef` or, when there is none, with the same name and email. */
  findMatches(keys: MatchKeys): { items: Item[]; isByRef: boolean };
  /** The items with the same email or, when there is none, with the same name where one side has no email. */
  findSimilar(keys: MatchKeys): { items: Item[]; sharedField: "email" | "name" };
}

interface IndexEntry<Item> {
  item: Item;
  keys: MatchKeys;
}

/** `fields` come from cleaned cells. */
export function getRecordKeys({ name, email, externalRef }: CustomerFields): MatchKeys {
  return { name: name.toLowerCase(), email: email?.toLowerCase() ?? "", externalRef: externalRef?.toLowerCase() ?? "" };
}

/** Reads a stored value as the import would read it from an export. */
export function foldStoredValue(value: string | null): string {
  return value === null ? "" : cleanCellText(value).toLowerCase();
}

/** A placeholder name such as "?" reads as an empty cell, which makes the contact person the name. */
export function foldStoredName({ name, contactPerson }: CustomerFields): string {
  return foldStoredValue(name) || foldStoredValue(contactPerson);
}

export function getCustomerKeys(customer: CustomerFields): MatchKeys {
  const { email, externalRef } = customer;
  return { name: foldStoredName(customer), email: foldStoredValue(email), externalRef: foldStoredValue(externalRef) };
}

function addEntry<Entry>(entriesByKey: Map<string, Entry[]>, key: string, entry: Entry): void {
  const entries = entriesByKey.get(key);
  if (entries) {
    entries.push(entry);
  } else if (key !== "") {
    entriesByKey.set(key, [entry]);
  }
}

/** Callers tell only none, one and several apart, so a lookup stops at two items. */
const MAX_RESULT_COUNT = 2;

/** Two different `externalRef` values never match. */
function listCompatibleItems<Item>(
  entries: IndexEntry<Item>[] | undefined,
  keys: MatchKeys,
  isCandidate?: (entryKeys: MatchKeys) => boolean,
): Item[] {
  const items: Item[] = [];
  for (const entry of entries ?? []) {
    const hasRefConflict = keys.externalRef !== "" && entry.keys.externalRef !== "";
    if (!hasRefConflict && (isCandidate?.(entry.keys) ?? true) && items.push(entry.item) === MAX_RESULT_COUNT) {
      break;
    }
  }
  return items;
}

export function createMatchIndex<Item>(): MatchIndex<Item> {
  const itemsByRef = new Map<string, Item[]>();
  const entriesByName = new Map<string, IndexEntry<Item>[]>();
  const entriesByEmail = new Map<string, IndexEntry<Item>[]>();

  return {
    add(item, keys) {
      const entry = { item, keys };
      addEntry(itemsByRef, keys.externalRef, item);
      addEntry(entriesByName, keys.name, entry);
      addEntry(entriesByEmail, keys.email, entry);
    },
    findMatches(keys) {
      const refItems = itemsByRef.get(keys.externalRef);
      if (refItems) {
        return { items: refItems, isByRef: true };
      }
      const items = listCompatibleItems(entriesByName.get(keys.name), keys, ({ email }) => email === keys.email);
      return { items, isByRef: false };
    },
    findSimilar(keys) {
      const emailItems = listCompatibleItems(entriesByEmail.get(keys.email), keys);
      if (emailItems.length > 0) {
        return { items: emailItems, sharedField: "email" };
      }
      const items = listCompatibleItems(entriesByName.get(keys.name), keys, ({ email }) => !email || !keys.email);
      return { items, sharedField: "name" };
    },
  };
}

import type { DataSet } from "dicom-parser";
import { clampNumber } from "../../../canvas/domain/view-transform";
import { TAGS } from "./dicom-tags";

/** Maps the whole numbers from `min` to `max` onto `entries`. */
export interface LookupTable {
  min: number;
  max: number;
  entries: Uint16Array;
}

/** A descriptor states this count as 0. */
const MAX_ENTRY_COUNT = 2 ** 16;

function readEntries(item: DataSet): Uint16Array | null {
  const entryCount = item.uint16(TAGS.lutDescriptor, 0) || MAX_ENTRY_COUNT;
  const { dataOffset = 0, length = 0 } = item.elements[TAGS.lutData] ?? {};
  const bytes = item.byteArray.subarray(dataOffset, dataOffset + length);
  // Devices often state a wrong entry size in the descriptor, so the length of the data decides.
  if (bytes.length >= 2 * entryCount)
    return new Uint16Array(entryCount).map((_entry, index) => item.uint16(TAGS.lutData, index) ?? 0);
  const hasByteEntries = bytes.length === entryCount + (entryCount % 2);
  return hasByteEntries ? Uint16Array.from(bytes.subarray(0, entryCount)) : null;
}

/** Returns the first table of the sequence `sequenceTag`, or null when it is absent or incomplete. */
export function readLookupTable(
  dataSet: DataSet,
  sequenceTag: string,
  isSigned: boolean,
): LookupTable | null {
  const item = dataSet.elements[sequenceTag]?.items?.[0]?.dataSet;
  if (item === undefined) return null;
  const entries = readEntries(item);
  const min = (isSigned ? item.int16(TAGS.lutDescriptor, 1) : item.uint16(TAGS.lutDescriptor, 1)) ?? 0;
  return entries && { min, max: min + entries.length - 1, entries };
}

/** A `value` outside the table gets the nearest entry. */
export function lookUpEntry({ min, max, entries }: LookupTable, value: number): number {
  return entries[clampNumber(Math.round(value), min, max) - min] ?? 0;
}

import type { CaseStatus, Region } from "../../cases/domain/case";

export interface CaseFilter {
  /** As typed. A case matches when its label or diagnosis contains every word. */
  searchText: string;
  status: CaseStatus | null;
  region: Region | null;
}

export const EMPTY_FILTER: CaseFilter = { searchText: "", status: null, region: null };

export function isFilterEmpty({ searchText, status, region }: CaseFilter): boolean {
  return searchText.trim() === "" && status === null && region === null;
}

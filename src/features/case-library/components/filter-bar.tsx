import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/chip";
import { useWindowLayout } from "../../../hooks/use-window-layout";
import { spacing } from "../../../theme/tokens";
import { CASE_STATUSES, REGIONS } from "../../cases/domain/case";
import { EMPTY_FILTER, isFilterEmpty, type CaseFilter } from "../domain/case-filter";
import { FilterChip } from "./filter-chip";
import { SearchField } from "./search-field";

interface FilterBarProps {
  caseCount: number;
  filter: CaseFilter;
  onChange: (filter: CaseFilter) => void;
}

export function FilterBar({ caseCount, filter, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation("cases");
  const { hasSidePanel: isSingleRow } = useWindowLayout();
  return (
    <View style={[styles.bar, isSingleRow && styles.singleRow]}>
      <View style={isSingleRow && styles.search}>
        <SearchField
          value={filter.searchText}
          onChange={(searchText) => onChange({ ...filter, searchText })}
        />
      </View>
      <View style={styles.chips}>
        <Chip
          label={t("library.all", { caseCount })}
          isSelected={isFilterEmpty(filter)}
          onPress={() => onChange(EMPTY_FILTER)}
        />
        <FilterChip
          label={t("fields.status")}
          anyLabel={t("library.anyStatus")}
          options={CASE_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
        <FilterChip
          label={t("fields.region")}
          anyLabel={t("library.anyRegion")}
          options={REGIONS.map((value) => ({ value, label: t(`regions.${value}`) }))}
          value={filter.region}
          onChange={(region) => onChange({ ...filter, region })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  singleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingBottom: spacing.md },
  search: { flex: 1, minWidth: "40%" },
  chips: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: spacing.sm },
});

import { ScrollView, StyleSheet } from 'react-native';

import type { TreatmentSummary } from '@/database/treatments';
import { TIMELINE_CATEGORIES } from '@/domain/timelineEvent';
import { listOptions } from '@/features/common/listOptions';
import { listTreatmentOptions } from '@/features/common/treatmentLabels';
import { strings } from '@/i18n';
import { spacing } from '@/ui/tokens';

import { FilterChip } from './FilterChip';
import { filterByPerson, type FilterSelection, listPeople } from './filterSelection';

interface Props {
  treatments: readonly TreatmentSummary[];
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function TimelineFilters({ treatments, selection, onChange }: Props) {
  const { filters, categories } = strings.timeline;
  const people = listPeople(treatments);

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        name={filters.treatment}
        allLabel={filters.allTreatments}
        options={listTreatmentOptions(filterByPerson(treatments, selection.patientName))}
        value={selection.treatmentId}
        onChange={(treatmentId) => onChange({ ...selection, treatmentId })}
      />
      <FilterChip
        name={filters.category}
        allLabel={filters.allCategories}
        options={listOptions(TIMELINE_CATEGORIES, categories)}
        value={selection.category}
        onChange={(category) => onChange({ ...selection, category })}
      />
      {people.length > 1 && (
        <FilterChip
          name={filters.person}
          allLabel={filters.allPeople}
          options={people.map((name) => ({ value: name, label: name ?? filters.unnamedPerson }))}
          value={selection.patientName}
          onChange={(patientName) => onChange({ ...selection, patientName })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.page },
  chips: { paddingHorizontal: spacing.page, gap: spacing.sm },
});

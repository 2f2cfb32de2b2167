import Info from 'lucide-react-native/icons/info';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PLAN_TYPES, type PlanType } from '@/domain/request';
import { listOptions } from '@/features/common/listOptions';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { Banner } from '@/ui/Banner';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SearchField } from '@/ui/SearchField';
import { SectionHeader } from '@/ui/SectionHeader';
import { SelectField } from '@/ui/SelectField';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { ReferenceEntryCard } from './ReferenceEntryCard';
import { listReferenceSections, REFERENCE_AS_OF } from './referenceEntries';

const text = strings.deadlineReference;
const PLAN_OPTIONS = [
  { value: null, label: text.allPlans },
  ...listOptions(PLAN_TYPES, strings.labels.planType),
];

/** `initialPlanType` is a route parameter, so any other value means all plan types. */
export function DeadlineReferenceScreen({ initialPlanType }: { initialPlanType?: string }) {
  const insets = useSafeAreaInsets();
  const [planType, setPlanType] = useState<PlanType | null>(
    PLAN_TYPES.find((value) => value === initialPlanType) ?? null,
  );
  const [searchText, setSearchText] = useState('');
  const sections = listReferenceSections(planType, useDeferredValue(searchText));

  const header = (
    <ScreenHeader
      title={text.title}
      eyebrow={text.asOf(formatDate(REFERENCE_AS_OF))}
      onBack={navigateBack}
    />
  );
  const emptyAction = planType
    ? { label: text.searchAllPlans, onPress: () => setPlanType(null) }
    : { label: text.showEverything, onPress: () => setSearchText('') };

  return (
    <Screen header={header} isScrollable={false}>
      <SectionList
        sections={sections.map(({ entries, ...section }, index) => ({
          ...section,
          key: `${section.planType}:${section.actor}`,
          hasPlanHeading: !planType && section.planType !== sections[index - 1]?.planType,
          data: entries,
        }))}
        keyExtractor={(entry) => entry.id}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
        ListHeaderComponent={
          <View style={styles.controls}>
            <Banner
              tone="warning"
              icon={Info}
              title={text.bannerTitle}
              message={text.bannerMessage}
            />
            <SelectField
              label={text.planTypeLabel}
              options={PLAN_OPTIONS}
              value={planType}
              onChange={setPlanType}
            />
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={text.search}
            />
          </View>
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            {section.hasPlanHeading && (
              <Text variant="formTitle" role="heading">
                {strings.labels.planType[section.planType]}
              </Text>
            )}
            <SectionHeader title={text.actors[section.actor]} />
          </View>
        )}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ReferenceEntryCard entry={item} />
          </View>
        )}
        ListEmptyComponent={<EmptyState icon={SearchX} {...text.noResults} action={emptyAction} />}
        ListFooterComponent={
          <Text variant="caption" style={styles.footer}>
            {text.limits}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  controls: { gap: spacing.md },
  sectionHeader: { paddingTop: spacing.page, gap: spacing.sm },
  item: { paddingTop: 10 },
  footer: { paddingTop: spacing.page },
});

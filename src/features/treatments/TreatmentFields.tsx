import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { listPatientNames } from '@/database/treatments';
import { TREATMENT_KINDS } from '@/domain/treatment';
import { FormChoiceField, FormTextField } from '@/features/common/form/formFields';
import { listOptions } from '@/features/common/listOptions';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';
import { Chip } from '@/ui/Chip';
import { ChipGroup } from '@/ui/ChipGroup';
import { spacing } from '@/ui/tokens';

const text = strings.treatments.fields;

export function TreatmentFields() {
  return (
    <>
      <FormTextField
        name="name"
        label={text.name}
        placeholder={text.namePlaceholder}
        autoCorrect={false}
      />
      <FormChoiceField
        name="kind"
        label={text.kind}
        options={listOptions(TREATMENT_KINDS, strings.labels.treatmentKind)}
      />
      <PatientNameField />
      <FormTextField
        name="prescriber"
        label={text.prescriber}
        returnKeyType="done"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField name="notes" label={strings.common.notes} variant="multiline" />
    </>
  );
}

function PatientNameField() {
  const { field } = useController({ name: 'patientName' });
  const earlierNames = useDatabaseQuery(['patientNames'], listPatientNames).data ?? [];
  return (
    <View style={styles.patientName}>
      <FormTextField
        name="patientName"
        label={text.patientName}
        hint={earlierNames.length === 0 ? text.patientNameHint : undefined}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {earlierNames.length > 0 && (
        <ChipGroup>
          {earlierNames.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === field.value}
              onPress={() => field.onChange(name)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  patientName: { gap: spacing.sm },
});

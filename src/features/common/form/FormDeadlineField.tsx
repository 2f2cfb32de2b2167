import { router } from 'expo-router';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { PlanType } from '@/domain/request';
import { strings } from '@/i18n';
import { Sheet } from '@/ui/Sheet';
import { TextLink } from '@/ui/TextLink';
import { spacing } from '@/ui/tokens';
import { useDisclosure } from '@/ui/useDisclosure';

import { DayCounter } from './DayCounter';
import { FormDateField } from './formFields';

interface Props {
  name: string;
  label: string;
  hint?: string;
  /** The field whose date "Count days" proposes as its start. */
  startDateName?: string;
  /** The plan type on which the deadline reference opens. Undefined hides the link. */
  planType?: PlanType | null;
}

/** A date field with "Count days" and a link to the deadline reference. */
export function FormDeadlineField({ startDateName, planType, ...fieldProps }: Props) {
  const { getValues, setValue, clearErrors } = useFormContext();
  const sheet = useDisclosure();
  const text = strings.common.countDays;

  function fillDate(date: string): void {
    setValue(fieldProps.name, date);
    clearErrors(fieldProps.name);
    sheet.close();
  }

  return (
    <View style={styles.container}>
      <FormDateField {...fieldProps} />
      <View style={styles.links}>
        <TextLink
          label={text.open}
          accessibilityLabel={text.openFor(fieldProps.label)}
          onPress={sheet.open}
        />
        {planType !== undefined && (
          <TextLink
            label={text.showReference}
            onPress={() =>
              router.push({ pathname: '/deadline-reference', params: planType ? { planType } : {} })
            }
          />
        )}
      </View>
      <Sheet title={text.open} isOpen={sheet.isOpen} onClose={sheet.close}>
        <DayCounter
          initialStartDate={startDateName ? (getValues(startDateName) ?? '') : ''}
          onConfirm={fillDate}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.lg,
  },
});

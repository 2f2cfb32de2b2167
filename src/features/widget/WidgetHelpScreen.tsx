import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { useDependencies } from '@/features/common/DependenciesContext';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useSettings, useUpdateSettings } from '@/features/common/useSettings';
import { strings } from '@/i18n';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Section } from '@/ui/Section';
import { useSnackbar } from '@/ui/SnackbarProvider';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

import { buildWidgetContent, type WidgetInput } from './buildWidgetSnapshot';
import { loadWidgetInput } from './loadWidgetInput';
import { WidgetPreview } from './WidgetPreview';
import { WidgetSteps } from './WidgetSteps';

const { help } = strings.widget;
const platform = Platform.OS === 'android' ? 'android' : 'ios';

export function WidgetHelpScreen() {
  const dependencies = useDependencies();
  const query = useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'widget'],
    queryFn: () => loadWidgetInput(dependencies),
  });

  return (
    <QueryScreen query={query} title={help.title}>
      {(input) => <WidgetHelp input={input} />}
    </QueryScreen>
  );
}

function WidgetHelp({ input }: { input: WidgetInput }) {
  const { widgetShowsTreatmentNames } = useSettings();
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();

  function setShowsTreatmentNames(isEnabled: boolean) {
    updateSettings.mutate(
      { widgetShowsTreatmentNames: isEnabled },
      { onError: () => showSnackbar({ message: strings.common.saveFailed }) },
    );
  }

  return (
    <Screen header={<ScreenHeader title={help.title} onBack={navigateBack} />}>
      <Section title={help.previewTitle}>
        <WidgetPreview content={buildWidgetContent(input)} />
        <Text variant="secondary">
          {input.isLockEnabled ? help.lockedCaption : help.previewCaption}
        </Text>
      </Section>
      <Section title={help.privacyTitle}>
        <RowGroup>
          <SwitchRow
            title={help.namesTitle}
            subtitle={input.isLockEnabled ? help.namesLockedSubtitle : undefined}
            value={widgetShowsTreatmentNames}
            onChange={setShowsTreatmentNames}
          />
        </RowGroup>
        <Text variant="secondary">{help.namesWarning[platform]}</Text>
      </Section>
      <Section title={help.stepsTitle}>
        <WidgetSteps steps={help.steps[platform]} />
      </Section>
    </Screen>
  );
}

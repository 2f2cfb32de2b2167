import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ActivityIndicator } from 'react-native';

import { findRecord } from '@/database/records';
import { FailureBanner } from '@/features/archive/FailureBanner';
import { useDependencies } from '@/features/common/DependenciesContext';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { useIsPro } from '@/features/pro/useIsPro';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Section } from '@/ui/Section';
import { useColors } from '@/ui/ThemeProvider';

import { shareArchive } from './exportFiles';

const text = strings.export;

export function ExportScreen({ treatmentId }: { treatmentId?: string }) {
  const dependencies = useDependencies();
  const colors = useColors();
  const isPro = useIsPro();
  const { data: treatment } = useDatabaseQuery(
    ['exportedTreatment', treatmentId],
    async (session) => (treatmentId ? findRecord(session, 'treatment', treatmentId) : null),
  );
  const archiveSharing = useMutation({ mutationFn: () => shareArchive(dependencies) });
  const params = treatmentId ? { treatmentId } : {};

  return (
    <Screen
      header={<ScreenHeader title={text.title} eyebrow={treatment?.name} onBack={navigateBack} />}
    >
      <Section title={text.readableSection}>
        <RowGroup>
          <ListRow
            icon={FileText}
            tone="primary"
            title={text.markdown}
            subtitle={treatmentId ? text.markdownForTreatment : text.markdownForAll}
            onPress={() => router.push({ pathname: '/export/markdown', params })}
          />
          {isPro && (
            <ListRow
              icon={ChartColumn}
              tone="primary"
              title={text.reports}
              subtitle={text.reportsDetail}
              onPress={() => router.push({ pathname: '/reports', params })}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={text.safekeepingSection}>
        <FailureBanner
          error={archiveSharing.error}
          title={text.failedTitle}
          fallbackMessage={text.failed}
        />
        <RowGroup>
          <ListRow
            icon={FileArchive}
            tone="primary"
            title={text.backup}
            subtitle={text.backupDetail}
            onPress={() => router.push('/backup')}
          />
          <ListRow
            icon={FileBraces}
            tone="primary"
            title={text.archive}
            subtitle={text.archiveDetail}
            isDisabled={archiveSharing.isPending}
            onPress={() => archiveSharing.mutate()}
            trailing={
              archiveSharing.isPending ? (
                <ActivityIndicator aria-label={text.preparing} color={colors.primary} />
              ) : (
                <Icon icon={Share} color="textTertiary" size={18} />
              )
            }
          />
          <ListRow
            icon={ArchiveRestore}
            tone="primary"
            title={strings.archive.title}
            subtitle={text.importDetail}
            onPress={() => router.push('/import')}
          />
        </RowGroup>
      </Section>
      <Banner icon={ShieldCheck} message={text.privacyNote} />
    </Screen>
  );
}

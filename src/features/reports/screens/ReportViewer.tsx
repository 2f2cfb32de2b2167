import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { formatByteCount } from '@/i18n/formatByteCount';
import { joinDetails } from '@/i18n/joinDetails';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { useColors } from '@/ui/ThemeProvider';
import { spacing } from '@/ui/tokens';

import type { ReportPdf } from '../createReportPdf';
import { useShareReport } from './useShareReport';

const { viewer } = strings.reports;

export function ReportViewer({ title, report }: { title: string; report: ReportPdf }) {
  const { uri, pageCount, byteCount, omitted } = report;
  const { PdfViewer } = useServices();
  const colors = useColors();
  const shareReport = useShareReport(report);
  const [pageNumber, setPageNumber] = useState(1);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const eyebrow = joinDetails(
    strings.ui.pagePosition(pageNumber, pageCount),
    formatByteCount(byteCount),
  );

  return (
    <Screen
      isScrollable={hasViewerFailed}
      header={<ScreenHeader eyebrow={eyebrow} title={title} onBack={navigateBack} />}
      footer={<Button label={viewer.share} icon={Share} onPress={() => void shareReport()} />}
    >
      {hasViewerFailed ? (
        <EmptyState icon={FileText} {...viewer.cannotShow} />
      ) : (
        <>
          {omitted.length > 0 && (
            <View style={styles.banner}>
              <Banner
                tone="warning"
                icon={TriangleAlert}
                title={viewer.omittedTitle(omitted.length)}
              />
            </View>
          )}
          <View style={[styles.pages, { backgroundColor: colors.outline }]}>
            <PdfViewer
              uri={uri}
              accessibilityLabel={title}
              style={{ backgroundColor: colors.outline }}
              onPageChange={setPageNumber}
              onError={() => setHasViewerFailed(true)}
            />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  pages: { flex: 1, paddingHorizontal: spacing.md, paddingTop: spacing.md },
});

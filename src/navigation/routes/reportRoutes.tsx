import { ReportBuilderScreen } from '../../screens/reports/ReportBuilderScreen';
import { ReportPreviewScreen } from '../../screens/reports/ReportPreviewScreen';
import { Stack } from '../Stack';

export const reportRoutes = (
  <>
    <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
    <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
  </>
);

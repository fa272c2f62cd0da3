import { AnnotateEvidenceScreen } from '../../screens/evidence/AnnotateEvidenceScreen';
import { EvidenceFormScreen } from '../../screens/evidence/EvidenceFormScreen';
import { EvidenceViewerScreen } from '../../screens/evidence/EvidenceViewerScreen';
import { PasteTextScreen } from '../../screens/evidence/PasteTextScreen';
import { Stack } from '../Stack';

export const evidenceRoutes = (
  <>
    <Stack.Screen
      name="EvidenceViewer"
      component={EvidenceViewerScreen}
      // On iOS 26, swiping to the previous image would otherwise leave the screen.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="EvidenceForm" component={EvidenceFormScreen} />
    <Stack.Screen name="AnnotateEvidence" component={AnnotateEvidenceScreen} />
    <Stack.Screen name="PasteText" component={PasteTextScreen} />
  </>
);

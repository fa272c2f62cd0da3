import { NativeStackScreenProps } from '@react-navigation/native-stack';
import { BackupRouteParams } from './backup';
import { CaseRouteParams } from './cases';
import { ChatRouteParams } from './chat';
import { EvidenceRouteParams } from './evidence';
import { LogRouteParams } from './log';
import { RecordingRouteParams } from './recordings';
import { ReportRouteParams } from './reports';
import { SettingsRouteParams } from './settings';

export type RouteParams = BackupRouteParams &
  CaseRouteParams &
  ChatRouteParams &
  EvidenceRouteParams &
  LogRouteParams &
  RecordingRouteParams &
  ReportRouteParams &
  SettingsRouteParams;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    /** Types the result of `useNavigation()`. */
    interface RootParamList extends RouteParams {}
  }
}

export type RecordingRouteParams = {
  Recorder: { caseId: string };
  RecordingDetail: { recordingId: string };
  EditRecording: { recordingId: string };
};

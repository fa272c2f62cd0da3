export type RecordingRouteParams = {
  RecordingDetail: { recordingId: string };
};

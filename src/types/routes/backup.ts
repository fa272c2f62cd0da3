export type BackupRouteParams = {
  Backup: undefined;
  Restore: undefined;
  ShareOriginals: { reportId: string };
};

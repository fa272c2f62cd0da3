export type SettingsRouteParams = {
  Privacy: undefined;
  SetPin: undefined;
  DeleteAllData: undefined;
};

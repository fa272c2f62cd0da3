export type SettingsRouteParams = {
  Privacy: undefined;
};

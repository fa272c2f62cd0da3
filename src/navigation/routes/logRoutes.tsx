export const logRoutes = <></>;

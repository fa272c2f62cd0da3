export const evidenceRoutes = <></>;

export const chatRoutes = <></>;

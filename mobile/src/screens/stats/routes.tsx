export type StatsRoutes = { Stats: undefined; ShareCatch: { catchId: string } };

export const statsScreens = null;

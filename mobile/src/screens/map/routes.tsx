export type MapRoutes = { WaypointEditor: undefined };

export const mapTab = null;
export const mapScreens = null;

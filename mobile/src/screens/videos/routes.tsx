export type VideoRoutes = { VideoPlayer: undefined };

export const videosTab = null;
export const videoScreens = null;

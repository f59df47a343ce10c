export type ForecastRoutes = { TidesWeather: undefined };

export const forecastTab = null;
export const forecastScreens = null;

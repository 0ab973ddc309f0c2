export type ScreenService = object;

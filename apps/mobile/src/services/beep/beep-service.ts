export type BeepService = object;

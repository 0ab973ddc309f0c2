export type ApiService = object;

export type DocumentService = object;

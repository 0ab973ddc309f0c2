export type RestAlertService = object;

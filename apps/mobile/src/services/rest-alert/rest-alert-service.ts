/** One local notification for the end of a rest. It never asks for permission. */
export interface RestAlertService {
  /** Replaces the scheduled alert. */
  schedule: (delayMs: number) => Promise<void>;
  /** Removes the alert, whether it is scheduled or already shown. */
  cancel: () => Promise<void>;
}

import type { NotificationService } from './notification-service';

export function createExpoNotificationService(): NotificationService {
  return {};
}

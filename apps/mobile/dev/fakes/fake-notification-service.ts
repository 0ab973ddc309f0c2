import type { NotificationService } from '../../src/services/notification/notification-service';

export function createFakeNotificationService(): NotificationService {
  return {};
}

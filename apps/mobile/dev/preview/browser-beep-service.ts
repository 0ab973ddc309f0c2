export { createExpoBeepService as createBrowserBeepService } from '../../src/services/beep/expo-beep-service';

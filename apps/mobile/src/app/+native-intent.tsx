export { redirectSystemPath } from '../features/shell/workout-link-guard';

export { QuickTimerScreen as default } from '../features/quick-timer/quick-timer-screen';

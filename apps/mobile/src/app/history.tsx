export { HistoryScreen as default } from '../features/workouts/history-screen';

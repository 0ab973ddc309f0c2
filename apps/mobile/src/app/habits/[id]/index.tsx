export { HabitDetailScreen as default } from '../../../features/habits/habit-detail-screen';

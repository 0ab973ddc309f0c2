export { ReorderHabitsScreen as default } from '../../features/habits/reorder-habits-screen';

export { NewHabitScreen as default } from '../../features/habits/new-habit-screen';

export { EditHabitScreen as default } from '../../../features/habits/edit-habit-screen';

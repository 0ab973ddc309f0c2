export { EditWorkoutScreen as default } from '../../../features/workouts/edit-workout-screen';

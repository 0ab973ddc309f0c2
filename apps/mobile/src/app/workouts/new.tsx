export { NewWorkoutScreen as default } from '../../features/workouts/new-workout-screen';

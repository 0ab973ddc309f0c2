export { WorkoutDetailsScreen as default } from '../../../features/workouts/workout-details-screen';

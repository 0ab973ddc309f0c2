export { WorkoutScreen as default } from '../features/runner/workout-screen';

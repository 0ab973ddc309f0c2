export { ExerciseScreen as default } from '../../../features/plan-editor/exercise-screen';

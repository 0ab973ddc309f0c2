export { DraftGripsScreen as default } from '../../../features/plan-editor/draft-grips-screen';

export { PlanEditorScreen as default } from '../../../features/plan-editor/plan-editor-screen';

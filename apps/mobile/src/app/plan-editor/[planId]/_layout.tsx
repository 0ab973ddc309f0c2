export { PlanEditorLayout as default } from '../../../features/plan-editor/plan-editor-layout';

export { BoardEditorScreen as default } from '../../features/boards/editor/board-editor-screen';

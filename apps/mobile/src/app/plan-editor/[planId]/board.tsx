export { DraftBoardScreen as default } from '../../../features/plan-editor/draft-board-screen';

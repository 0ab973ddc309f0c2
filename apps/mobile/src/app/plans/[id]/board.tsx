export { PlanBoardScreen as default } from '../../../features/plans/plan-board-screen';

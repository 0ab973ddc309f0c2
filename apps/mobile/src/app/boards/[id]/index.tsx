export { BoardDetailsScreen as default } from '../../../features/boards/board-details-screen';

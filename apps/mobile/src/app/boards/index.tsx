export { BoardPickerScreen as default } from '../../features/boards/board-picker-screen';

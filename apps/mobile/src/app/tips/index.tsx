export { TipsScreen as default } from '../../features/tips/tips-screen';

export { TipScreen as default } from '../../features/tips/tip-screen';

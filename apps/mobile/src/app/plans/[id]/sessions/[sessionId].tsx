export { SessionScreen as default } from '../../../../features/plans/session-screen';

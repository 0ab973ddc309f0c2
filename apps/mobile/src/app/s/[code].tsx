export { SharedPlanScreen as default } from '../../features/sharing/shared-plan-screen';

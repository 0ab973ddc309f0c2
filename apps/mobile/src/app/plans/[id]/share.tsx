export { SharePlanScreen as default } from '../../../features/sharing/share-plan-screen';

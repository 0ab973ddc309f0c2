export { PlanDetailsScreen as default } from '../../../features/plans/plan-details-screen';

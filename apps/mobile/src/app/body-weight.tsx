export { BodyWeightScreen as default } from '../features/loads/body-weight-screen';

export { MaxTestsScreen as default } from '../features/loads/max-tests-screen';

export { MaxTestScreen as default } from '../features/max-test/max-test-screen';

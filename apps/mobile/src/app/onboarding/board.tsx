export { OnboardingBoardScreen as default } from '../../features/onboarding/onboarding-board-screen';

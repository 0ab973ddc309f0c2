export { PaywallScreen as default } from '../features/purchases/paywall-screen';

export { ShareDetailsScreen as default } from '../../features/sharing/share-details-screen';

export { ShareListScreen as default } from '../../features/sharing/share-list-screen';

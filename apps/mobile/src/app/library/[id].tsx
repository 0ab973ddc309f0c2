export { LibraryEntryScreen as default } from '../../features/library/library-entry-screen';

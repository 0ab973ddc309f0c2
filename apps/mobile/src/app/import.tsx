export { ImportCodeScreen as default } from '../features/sharing/import-code-screen';

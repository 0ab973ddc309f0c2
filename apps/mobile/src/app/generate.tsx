export { GeneratorScreen as default } from '../features/generator/generator-screen';

export * from './earned-medal';

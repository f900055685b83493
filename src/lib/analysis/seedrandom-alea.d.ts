// @types/seedrandom covers only the package root, which also bundles six other generators.
declare module 'seedrandom/lib/alea' {
  export default function alea(seed: string): () => number;
}

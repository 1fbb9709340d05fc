/** Something wrong with what the operator gave, said in a sentence. */
export class RegionError extends Error {}

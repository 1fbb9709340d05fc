// A corrected document's paper names the voided one that it replaces.
export const statements = [
  `CREATE INDEX documentsByCorrection ON documents (correctionId)
   WHERE correctionId IS NOT NULL`,
];

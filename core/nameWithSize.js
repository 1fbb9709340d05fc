// One letter, such as the grade 대, is in a name like 대파 only by chance.
const isIn = (name, spec) => spec.length > 1 && name.includes(spec);

/**
 * '식용유 18L', '계란 30구 특란'. The 규격 may be all that tells two products apart, so it
 * joins the name wherever it has no column of its own.
 */
export const nameWithSize = ({ name, spec }) =>
  spec && !isIn(name, spec) ? `${name} ${spec}` : name;

/**
 * '식용유 18L'. Some catalogues keep the size in the name and others in 규격, which
 * is then all that tells two products apart where it has no column of its own.
 */
export const nameWithSize = ({ name, spec }) =>
  /\d/.test(spec ?? '') && !name.includes(spec) ? `${name} ${spec}` : name;

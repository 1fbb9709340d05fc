/** A copy of the rows in ascending order of the fields, compared as the stores do. */
export const sortedBy = (rows, ...fields) =>
  [...rows].sort((a, b) => {
    const differing = fields.find(name => a[name] !== b[name]);
    if (!differing) {
      return 0;
    }
    return a[differing] < b[differing] ? -1 : 1;
  });

/** Who to suggest for new lists: the drivers with nothing to do, or else all drivers, or else anyone. */
export function likelyCrew(people) {
  const drivers = people.filter(person => person.role === 'driver');
  const free = drivers.filter(driver => driver.pendingCount === 0);
  if (free.length > 0) {
    return free;
  }
  return drivers.length > 0 ? drivers : people.slice(0, 1);
}

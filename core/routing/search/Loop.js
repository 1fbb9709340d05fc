/** A round trip through every place, which knows where in it each place is. */
export class Loop {
  constructor(seconds, places) {
    this.seconds = seconds;
    this.places = places;
    this.positions = places.slice();
    this.next = places.slice();
    this.previous = places.slice();
    this.relink();
  }

  relink() {
    const { seconds, places, positions, next, previous } = this;
    let driving = 0;
    let before = places[places.length - 1];
    for (let position = 0; position < places.length; position += 1) {
      const place = places[position];
      positions[place] = position;
      previous[place] = before;
      next[before] = place;
      driving += seconds[before][place];
      before = place;
    }
    this.driving = driving;
  }

  /** How many legs it is from one place onward to another. */
  legsBetween(from, to) {
    const legs = this.positions[to] - this.positions[from];
    return legs < 0 ? legs + this.places.length : legs;
  }

  /** Appends the places that follow `after`, up to and including `last`. */
  copyStretch(after, last, into) {
    let place = after;
    do {
      place = this.next[place];
      into.push(place);
    } while (place !== last);
    return into;
  }

  /** Cuts after a, b and c, met in that order, and swaps the two inner stretches. */
  swapStretches(a, b, c) {
    const places = [];
    this.copyStretch(b, c, places);
    this.copyStretch(a, b, places);
    this.copyStretch(c, a, places);
    this.places = places;
    this.relink();
  }

  /** The places as a van meets them after leaving place 0. */
  stops() {
    return this.copyStretch(0, 0, []).slice(0, -1);
  }
}

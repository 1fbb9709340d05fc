/** A round trip through every place, kept as links so that it is cheap to change. */
export class Loop {
  /** The trip through the places in the order of their numbers. */
  static inOrder(seconds) {
    const positions = seconds.map((_, place) => place);
    const next = positions.slice(1).concat(0);
    const previous = positions.slice(-1).concat(positions.slice(0, -1));
    const driving = next.reduce((sum, to, from) => sum + seconds[from][to], 0);
    return new Loop({ seconds, positions, next, previous, driving });
  }

  /** A copy of another loop. */
  constructor({ seconds, positions, next, previous, driving }) {
    this.seconds = seconds;
    this.positions = positions.slice();
    this.next = next.slice();
    this.previous = previous.slice();
    this.driving = driving;
  }

  /** How many legs it is from one place onward to another. */
  legsBetween(from, to) {
    const legs = this.positions[to] - this.positions[from];
    return legs < 0 ? legs + this.next.length : legs;
  }

  /** The `count` places that follow `place`. */
  stretchAfter(place, count) {
    const stretch = [];
    for (
      let at = this.next[place];
      stretch.length < count;
      at = this.next[at]
    ) {
      stretch.push(at);
    }
    return stretch;
  }

  /** Visits `places`, which are a stretch of this loop, in a new order with the same ends. */
  reorder(places) {
    for (let index = 1; index < places.length; index += 1) {
      this.link(places[index - 1], places[index]);
    }
    this.renumber(places[0], places[places.length - 1]);
  }

  /** Cuts after a, b and c, met in that order, and swaps the two inner stretches. */
  swapStretches(a, b, c) {
    const afterA = this.next[a];
    this.link(a, this.next[b]);
    this.link(b, this.next[c]);
    this.link(c, afterA);
    this.renumber(a, b);
  }

  link(from, to) {
    this.driving +=
      this.seconds[from][to] - this.seconds[from][this.next[from]];
    this.next[from] = to;
    this.previous[to] = from;
  }

  renumber(after, last) {
    const { next, positions } = this;
    let place = after;
    let position = positions[after];
    do {
      place = next[place];
      position = position + 1 === next.length ? 0 : position + 1;
      positions[place] = position;
    } while (place !== last);
  }
}

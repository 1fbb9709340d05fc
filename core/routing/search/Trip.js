/**
 * One van's stops with their timetable, from which the cost of adding a stop
 * anywhere is read without walking the trip again.
 */
export class Trip {
  static through(rules, van, stops) {
    return new Trip(rules, van, [0, ...stops, 0]);
  }

  /** `path` begins and ends with place 0. */
  constructor(rules, van, path) {
    this.rules = rules;
    this.van = van;
    this.path = path;
    // A copy is the quickest way to a list of the right length.
    this.leaveAt = path.slice();
    this.latestArrival = path.slice();
    this.workLeft = path.slice();
    this.earliestFinish = path.slice();
    this.timeForwards();
    this.timeBackwards();
  }

  get size() {
    return this.path.length - 2;
  }

  get stops() {
    return this.path.slice(1, -1);
  }

  /** When the van leaves each place, whether it is on time, and what it all costs. */
  timeForwards() {
    const { path, leaveAt, rules } = this;
    const { seconds, opens, closes, serviceSeconds } = rules;
    let cost = rules.overShareCost * Math.max(0, this.size - rules.fairShare);
    let arrival = 0;
    leaveAt[0] = 0;
    this.isOnTime = true;
    for (let index = 1; index < path.length; index += 1) {
      const place = path[index];
      const leg = seconds[path[index - 1]][place];
      arrival = leaveAt[index - 1] + leg;
      leaveAt[index] = Math.max(arrival, opens[place]) + serviceSeconds;
      cost += leg + this.costOfServing(place);
      if (arrival > closes[place]) {
        this.isOnTime = false;
      }
    }
    this.finish = arrival;
    this.cost = cost + rules.finishWeight * arrival;
  }

  /**
   * For each place: the latest arrival that keeps the rest on time, the driving and
   * unloading still to do, and the finish that opening times alone would force.
   */
  timeBackwards() {
    const { path, latestArrival, workLeft, earliestFinish } = this;
    const { seconds, opens, closes, serviceSeconds } = this.rules;
    const end = path.length - 1;
    latestArrival[end] = closes[0];
    workLeft[end] = 0;
    earliestFinish[end] = 0;
    for (let index = end - 1; index > 0; index -= 1) {
      const place = path[index];
      const work = serviceSeconds + seconds[place][path[index + 1]];
      workLeft[index] = work + workLeft[index + 1];
      latestArrival[index] = Math.min(
        closes[place],
        latestArrival[index + 1] - work,
      );
      earliestFinish[index] = Math.max(
        earliestFinish[index + 1],
        opens[place] + workLeft[index],
      );
    }
  }

  costOfServing(place) {
    const { usualVans, otherVanCost } = this.rules;
    const usualVan = usualVans[place];
    return usualVan === null || usualVan === this.van ? 0 : otherVanCost;
  }

  /**
   * The cheapest gap that takes `stop` with nobody late, as {index, cost}, or null
   * if there is none under `costToBeat`.
   */
  cheapestGap(stop, costToBeat = Infinity) {
    const { path, rules } = this;
    const { seconds } = rules;
    if (this.size >= rules.maxStopsPerVan) {
      return null;
    }
    const surcharge =
      this.costOfServing(stop) +
      (this.size >= rules.fairShare ? rules.overShareCost : 0);
    let best = null;
    let bestCost = costToBeat;
    for (let index = 1; index < path.length; index += 1) {
      const fromBefore = seconds[path[index - 1]];
      const after = path[index];
      const detour =
        fromBefore[stop] + seconds[stop][after] - fromBefore[after];
      if (surcharge + detour < bestCost) {
        const cost = surcharge + detour + this.costOfDelay(stop, index);
        if (cost < bestCost) {
          best = { index, cost };
          bestCost = cost;
        }
      }
    }
    return best;
  }

  /** The cost of finishing later with `stop` at `index`; Infinity if anyone is late. */
  costOfDelay(stop, index) {
    const { path, rules } = this;
    const { seconds, opens, closes, serviceSeconds } = rules;
    const arrival = this.leaveAt[index - 1] + seconds[path[index - 1]][stop];
    const nextArrival =
      Math.max(arrival, opens[stop]) +
      serviceSeconds +
      seconds[stop][path[index]];
    if (arrival > closes[stop] || nextArrival > this.latestArrival[index]) {
      return Infinity;
    }
    const finish = Math.max(
      nextArrival + this.workLeft[index],
      this.earliestFinish[index],
    );
    return rules.finishWeight * (finish - this.finish);
  }

  /** A new trip with `stop` in the gap at `index`. */
  withStop(stop, index) {
    const path = this.path.slice();
    path.splice(index, 0, stop);
    return new Trip(this.rules, this.van, path);
  }
}

/** A growing list in a typed array, which holds a country's nodes outside the heap. */
export class NumberList {
  constructor(TypedArray) {
    this.values = new TypedArray(1024);
    this.length = 0;
  }

  push(value) {
    if (this.length === this.values.length) {
      const larger = new this.values.constructor(2 * this.length);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length] = value;
    this.length += 1;
  }

  /** Where `value` is in a list that was filled in rising order, or -1. */
  search(value) {
    let low = 0;
    let high = this.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.values[middle] < value) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low < this.length && this.values[low] === value ? low : -1;
  }
}

import { Problem } from '../Problem.js';
import { columnName, isErrorCell } from '../sheets/cells.js';
import { isDash } from '../sheets/numbers.js';
import { validate } from '../validate.js';

/** What is wrong with a row: the cause, the cell, and the kind of answer that mends it. */
class RowProblem extends Problem {
  constructor(code, details, { field, address, fix }) {
    super(code, details);
    Object.assign(this, { field, address, fix });
  }
}

/** The {value} that `read` gives, or the {problem} that it finds with its row. */
export function attempt(read) {
  try {
    return { value: read() };
  } catch (problem) {
    if (problem instanceof RowProblem) {
      return { problem };
    }
    throw problem;
  }
}

/**
 * One line of a sheet, read a field at a time. A reader gives a value that is
 * certain or throws a RowProblem, whose `fix.key` says where in `sheet.fixes`
 * it will look for the user's answer next time. Rows with one mistake share a key.
 */
export class Line {
  constructor({ row, cells, table, namedAbove }, sheet) {
    this.row = row;
    this.cells = cells;
    this.table = table;
    this.namedAbove = namedAbove;
    this.sheet = sheet;
  }

  has(field) {
    return Boolean(this.cells[field]) && !isDash(this.cells[field]);
  }

  /** What the header says over a field, or '' if it has no column. */
  titleOf(field) {
    const { header, columns } = this.table;
    return header[columns[field]]?.text ?? '';
  }

  ownKey(field) {
    const { number, part } = this.row;
    return part ? `${field}@${number}.${part}` : `${field}@${number}`;
  }

  problem(field, code, fix, details) {
    const column = this.cells[field]?.column ?? this.table.columns[field];
    return new RowProblem(
      code,
      { text: this.cells[field]?.text ?? '', field, ...details },
      {
        field,
        address:
          column === undefined ? null : columnName(column) + this.row.number,
        fix: { key: this.ownKey(field), ...fix },
      },
    );
  }

  /** The user's answer if there is one, or else what `parse` makes of the cell, held to `fix.rule`. */
  read(field, fix, parse) {
    const answer = this.sheet.fixes[fix.key ?? this.ownKey(field)];
    if (answer !== undefined) {
      return answer;
    }
    if (!this.has(field)) {
      throw this.problem(field, 'imports.blank', fix);
    }
    if (isErrorCell(this.cells[field])) {
      throw this.problem(field, 'imports.errorCell', fix);
    }
    try {
      const value = parse(this.cells[field]);
      return fix.rule ? validate(fix.rule, value) : value;
    } catch (error) {
      throw error instanceof Problem
        ? this.problem(field, error.code, fix, error.details)
        : error;
    }
  }

  /** As `read`, but undefined for an empty cell. */
  readOptional(field, fix, parse) {
    return this.has(field)
      ? (this.read(field, { ...fix, isOptional: true }, parse) ?? undefined)
      : undefined;
  }

  /** What `read` gave on the sheet's first line with this key. */
  once(key, read) {
    const { readings } = this.sheet;
    if (!readings.has(key)) {
      readings.set(key, read());
    }
    return readings.get(key);
  }

  /** Takes a record for this row, so that no later row of the import can set it again. */
  claim(field, identity) {
    const { seen } = this.sheet;
    if (seen.has(identity)) {
      throw this.problem(
        field,
        'imports.twice',
        {},
        { row: seen.get(identity) },
      );
    }
    seen.set(identity, this.row.number);
  }
}

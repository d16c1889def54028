const STEPS = 6;
const NUDGE = 1e-6;

export function sumOfProducts(a: readonly number[], b: readonly number[]): number {
  let sum = 0;
  for (let index = 0, count = a.length; index < count; index++)
    sum += (a[index] ?? NaN) * (b[index] ?? NaN);
  return sum;
}

/** Gauss-Jordan on rows that end with their right-hand side. Normal equations need no pivoting. */
function solved(equations: number[][]): number[] {
  const rows = equations.reduce((current, _, column) => {
    const pivot = current[column] ?? [];
    const unit = pivot.map((value) => value / (pivot[column] ?? NaN));
    return current.map((row) =>
      row === pivot
        ? unit
        : row.map((value, at) => value - (row[column] ?? NaN) * (unit[at] ?? NaN)),
    );
  }, equations);
  return rows.map((row) => row.at(-1) ?? NaN);
}

/** How much of each column makes up the values best. */
export function linearFit(columns: readonly number[][], values: number[]): number[] {
  return solved(
    columns.map((column) => [...columns, values].map((other) => sumOfProducts(column, other))),
  );
}

/** The terms that make the errors smallest, by Gauss-Newton steps from a guess that is close. */
export function leastSquares(guess: number[], errorsOf: (terms: number[]) => number[]): number[] {
  let terms = guess;
  for (let step = 0; step < STEPS; step++) {
    const errors = errorsOf(terms);
    const slopes = terms.map((_, nudged) =>
      errorsOf(terms.map((term, index) => (index === nudged ? term + NUDGE : term))).map(
        (error, index) => (error - (errors[index] ?? NaN)) / NUDGE,
      ),
    );
    const excess = linearFit(slopes, errors);
    terms = terms.map((term, index) => term - (excess[index] ?? NaN));
  }
  return terms;
}

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const ZERO: Vector = { x: 0, y: 0, z: 0 };

export function add(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtract(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scale(a: Vector, factor: number): Vector {
  return { x: a.x * factor, y: a.y * factor, z: a.z * factor };
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function magnitude(a: Vector): number {
  return Math.sqrt(dot(a, a));
}

/** Null for a vector too short to have a direction. */
export function direction(a: Vector): Vector | null {
  const size = magnitude(a);
  return size > 1e-9 ? scale(a, 1 / size) : null;
}

/** What is left of `a` without its part along the unit vector `axis`. */
export function across(a: Vector, axis: Vector): Vector {
  return subtract(a, scale(axis, dot(a, axis)));
}

export function degreesBetween(a: Vector, b: Vector): number {
  return (Math.atan2(magnitude(cross(a, b)), dot(a, b)) * 180) / Math.PI;
}

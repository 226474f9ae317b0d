export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getMagnitude(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function getDistance(first: Vector, second: Vector): number {
  return getMagnitude({
    x: first.x - second.x,
    y: first.y - second.y,
    z: first.z - second.z,
  });
}

// Three-dimensional vectors in the device's frame: x to the right, y to the top edge, z out of the screen.
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function getMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function getCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

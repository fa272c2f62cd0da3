import { Box } from '../pageLayout';

/** A PDF transformation matrix, `[a, b, c, d, e, f]`. */
export type Matrix = [number, number, number, number, number, number];

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** `coordinates` alternates x and y. */
export function transformPoints([a, b, c, d, e, f]: number[], coordinates: number[]): number[] {
  return coordinates.map((value, index) =>
    index % 2 === 0
      ? a * value + c * coordinates[index + 1] + e
      : b * coordinates[index - 1] + d * value + f,
  );
}

/** `coordinates` alternates x and y. A PDF rectangle may name any two opposite corners. */
export function getBoundingBox(coordinates: number[]): Box {
  const xValues = coordinates.filter((_value, index) => index % 2 === 0);
  const yValues = coordinates.filter((_value, index) => index % 2 === 1);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function toRectangle({ x, y, width, height }: Box): number[] {
  return [x, y, x + width, y + height];
}

export function transformBox(matrix: number[], box: Box): Box {
  const [left, bottom, right, top] = toRectangle(box);
  const corners = [left, bottom, right, bottom, right, top, left, top];
  return getBoundingBox(transformPoints(matrix, corners));
}

export function hasArea({ width, height }: Box): boolean {
  return width > 0 && height > 0;
}

/** The width or the height is negative when the boxes are disjoint. */
export function intersectBoxes(first: Box, second: Box): Box {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return { x, y, width, height };
}

/** Returns the matrix that stretches `source` over `target`. */
export function getStretchMatrix(source: Box, target: Box): Matrix {
  const scaleX = target.width / source.width;
  const scaleY = target.height / source.height;
  return [scaleX, 0, 0, scaleY, target.x - source.x * scaleX, target.y - source.y * scaleY];
}

/** Returns the matrix that rotates `source` and shrinks it into the top center of `target`. */
export function getFitMatrix(source: Box, clockwiseDegrees: number, target: Box): Matrix {
  const radians = (Math.round(clockwiseDegrees / 90) * Math.PI) / 2;
  const cos = Math.round(Math.cos(radians));
  const sin = Math.round(Math.sin(radians));
  const rotated = transformBox([cos, -sin, sin, cos, 0, 0], source);
  const scale = Math.min(1, target.width / rotated.width, target.height / rotated.height);
  const x = target.x + (target.width - rotated.width * scale) / 2 - rotated.x * scale;
  const y = target.y + target.height - (rotated.y + rotated.height) * scale;
  return [cos * scale, -sin * scale, sin * scale, cos * scale, x, y];
}

/** Returns the matrix that applies `first` and then `second`. */
export function multiplyMatrices(first: Matrix, second: Matrix): Matrix {
  const [a, b, c, d] = transformPoints([...second.slice(0, 4), 0, 0], first.slice(0, 4));
  const [e, f] = transformPoints(second, first.slice(4));
  return [a, b, c, d, e, f];
}

/** An SVG path. Its fields are the attributes of the same names. */
export interface DrawingPath {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

/** A picture in millimetres, from (0, 0) to (width, height). Paths are painted in order. */
export interface Drawing {
  width: number;
  height: number;
  paths: DrawingPath[];
}

export interface Point {
  x: number;
  y: number;
}

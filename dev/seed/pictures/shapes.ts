// Each function returns SVG markup for a canvas of 400 × 300 units.

export function drawRectangle(x: number, y: number, width: number, height: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

interface Transform {
  x: number;
  y: number;
  scale?: number;
  rotationDegrees?: number;
}

export function drawGroup({ x, y, scale = 1, rotationDegrees = 0 }: Transform, ...children: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${rotationDegrees})">${children.join('')}</g>`;
}

type Context = CanvasRenderingContext2D;

/** Hues of the upper sky and of the horizon. */
const SKY_HUES = [
  [222, 28],
  [200, 175],
  [262, 345],
  [212, 46],
  [178, 70],
  [240, 205],
  [318, 20],
] as const;
const RIDGE_COUNT = 4;
const TREE_COUNT = 9;
const JPEG_QUALITY = 0.75;

/** A repeatable value from 0 to 1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

function drawSky(context: Context, index: number, skyHue: number, horizonHue: number): void {
  const { width, height } = context.canvas;
  const gradient = context.createLinearGradient(0, 0, 0, height * 0.6);
  gradient.addColorStop(0, `hsl(${skyHue} 45% 34%)`);
  gradient.addColorStop(1, `hsl(${horizonHue} 75% 80%)`);
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);

  const sunX = width * (0.2 + 0.6 * getNoise(index));
  const sunY = height * (0.18 + 0.2 * getNoise(index + 0.5));
  context.fillStyle = `hsl(${horizonHue} 90% 95%)`;
  context.beginPath();
  context.arc(sunX, sunY, width * 0.055, 0, 2 * Math.PI);
  context.fill();
}

function drawRidge(context: Context, seed: number, baseline: number): void {
  const { width, height } = context.canvas;
  const phase = getNoise(seed) * 20;
  context.beginPath();
  context.moveTo(0, height);
  for (let x = 0; x <= width; x += 2) {
    const angle = (x / width) * 6 + phase;
    const elevation = 0.045 * Math.sin(angle) + 0.018 * Math.sin(angle * 2.7);
    context.lineTo(x, height * (baseline + elevation));
  }
  context.lineTo(width, height);
  context.fill();
}

function drawTree(context: Context, seed: number): void {
  const { width, height } = context.canvas;
  const x = width * getNoise(seed);
  const treeHeight = height * (0.18 + 0.2 * getNoise(seed + 0.5));
  for (let tier = 1; tier <= 5; tier += 1) {
    const bottom = height - treeHeight * (1 - tier / 5);
    const halfWidth = treeHeight * (0.03 + 0.04 * tier);
    context.beginPath();
    context.moveTo(x, bottom - treeHeight * 0.34);
    context.lineTo(x + halfWidth, bottom);
    context.lineTo(x - halfWidth, bottom);
    context.fill();
  }
}

/** Returns a base64 JPEG. The same `index` gives the same picture at every size. */
export function drawLandscape(index: number, width: number, height: number): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context.');

  const [skyHue, horizonHue] = SKY_HUES[index % SKY_HUES.length] ?? SKY_HUES[0];
  drawSky(context, index, skyHue, horizonHue);
  for (let ridge = 0; ridge < RIDGE_COUNT; ridge += 1) {
    context.fillStyle = `hsl(${skyHue} 28% ${62 - ridge * 12}%)`;
    drawRidge(context, index * RIDGE_COUNT + ridge, 0.52 + ridge * 0.11);
  }
  context.fillStyle = `hsl(${skyHue} 35% 13%)`;
  for (let tree = 0; tree < TREE_COUNT; tree += 1) drawTree(context, index * TREE_COUNT + tree);

  return canvas.toDataURL('image/jpeg', JPEG_QUALITY).replace('data:image/jpeg;base64,', '');
}

import type { LineMark, MarkColors, PictureMark, PicturePoint, RoomMark } from './pictureMark';
import { wrapText } from './wrapText';

type Canvas = OffscreenCanvasRenderingContext2D;

interface TextLine {
  text: string;
  color: string;
}

const LINE_HEIGHT = 17;
const POINT_RADIUS = 6;
const TAG_BOX = { padding: 8, radius: 12 };
const ROOM_BOX = { padding: 4, radius: 6 };

/** Fills the current path in blue, inside a white border that sets it off from any background. */
function fillWithBorder(canvas: Canvas, colors: MarkColors): void {
  canvas.lineWidth = 3;
  canvas.strokeStyle = colors.onFill;
  canvas.stroke();
  canvas.fillStyle = colors.primaryFill;
  canvas.fill();
}

function traceTextBox(
  canvas: Canvas,
  { x, y }: PicturePoint,
  lines: TextLine[],
  { padding, radius }: typeof TAG_BOX,
): void {
  const width = Math.max(...lines.map(({ text }) => canvas.measureText(text).width)) + 2 * padding;
  const height = lines.length * LINE_HEIGHT + 4;
  canvas.roundRect(x - width / 2, y - height / 2, width, height, radius);
}

function drawTextLines(canvas: Canvas, { x, y }: PicturePoint, lines: TextLine[]): void {
  canvas.textAlign = 'center';
  canvas.textBaseline = 'middle';
  lines.forEach(({ text, color }, index) => {
    canvas.fillStyle = color;
    canvas.fillText(text, x, y + (index - (lines.length - 1) / 2) * LINE_HEIGHT);
  });
}

function drawLine(canvas: Canvas, { start, end, isPart }: LineMark, colors: MarkColors): void {
  canvas.globalAlpha = isPart ? 0.5 : 1;
  canvas.moveTo(start.x, start.y);
  canvas.lineTo(end.x, end.y);
  canvas.lineWidth = 4;
  canvas.strokeStyle = colors.onFill;
  canvas.stroke();
  canvas.lineWidth = 2;
  canvas.strokeStyle = colors.primaryFill;
  canvas.stroke();
}

function drawPoint(canvas: Canvas, { x, y }: PicturePoint, colors: MarkColors): void {
  canvas.arc(x, y, POINT_RADIUS, 0, 2 * Math.PI);
  fillWithBorder(canvas, colors);
}

function drawTag(canvas: Canvas, center: PicturePoint, text: string, colors: MarkColors): void {
  const lines = [{ text, color: colors.onFill }];
  traceTextBox(canvas, center, lines, TAG_BOX);
  fillWithBorder(canvas, colors);
  drawTextLines(canvas, center, lines);
}

function drawRoom(canvas: Canvas, room: RoomMark, colors: MarkColors): void {
  const fitsLine = (line: string): boolean =>
    canvas.measureText(line).width <= room.width - 2 * ROOM_BOX.padding;
  const createLines = (text: string | null, maxLineCount: number, color: string): TextLine[] =>
    text ? wrapText(text, maxLineCount, fitsLine).map((line) => ({ text: line, color })) : [];
  const lines = [
    ...createLines(room.name, room.maxNameLineCount, colors.text),
    ...createLines(room.area, 1, colors.textSecondary),
  ];
  if (lines.length === 0) return;
  traceTextBox(canvas, room.center, lines, ROOM_BOX);
  canvas.fillStyle = colors.surface;
  canvas.fill();
  drawTextLines(canvas, room.center, lines);
}

export function drawMark(canvas: Canvas, mark: PictureMark, colors: MarkColors): void {
  canvas.save();
  canvas.beginPath();
  if (mark.kind === 'line') drawLine(canvas, mark, colors);
  else if (mark.kind === 'point') drawPoint(canvas, mark.center, colors);
  else if (mark.kind === 'tag') drawTag(canvas, mark.center, mark.text, colors);
  else drawRoom(canvas, mark, colors);
  canvas.restore();
}

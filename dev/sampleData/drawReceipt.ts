import {readBlob} from '../platform/externalFiles';

/** A row with only a label is centred, and an empty row is a rule. */
export type ReceiptRow = [] | [label: string, value?: string];

export interface ReceiptContent {
  title: string;
  rows: ReceiptRow[];
  /** The label of the row that is printed in bold. */
  totalLabel: string;
}

const PAPER_WIDTH = 560;
const MARGIN = 60;
const PADDING = 40;
const TITLE_HEIGHT = 120;
const ROW_HEIGHT = 42;
const BACKGROUND_COLORS = ['#8a6f56', '#5f6b73', '#b9aa96', '#3f4650'];

/** Returns a JPEG of the receipt. `variant` selects the background color and the rotation. */
export async function drawReceipt(
  {title, rows, totalLabel}: ReceiptContent,
  variant: number,
): Promise<Uint8Array> {
  const paperHeight = TITLE_HEIGHT + rows.length * ROW_HEIGHT + PADDING;
  const canvas = new OffscreenCanvas(
    PAPER_WIDTH + 2 * MARGIN,
    paperHeight + 2 * MARGIN,
  );
  const context = canvas.getContext('2d', {willReadFrequently: true})!;
  context.fillStyle =
    BACKGROUND_COLORS[variant % BACKGROUND_COLORS.length] ?? 'gray';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(MARGIN, MARGIN);
  context.rotate(((variant % 3) - 1.2) * 0.015);
  context.shadowBlur = 18;
  context.shadowColor = '#0007';
  context.fillStyle = '#fbfaf6';
  context.fillRect(0, 0, PAPER_WIDTH, paperHeight);
  context.shadowColor = 'transparent';

  const drawText = (
    text: string,
    alignment: CanvasTextAlign,
    x: number,
    y: number,
  ) => {
    context.textAlign = alignment;
    context.fillText(text, x, y);
  };
  context.fillStyle = context.strokeStyle = '#26272b';
  context.setLineDash([8, 6]);
  context.font = '600 42px Inter';
  drawText(title, 'center', PAPER_WIDTH / 2, 84);
  for (const [index, [label, value]] of rows.entries()) {
    const y = TITLE_HEIGHT + (index + 0.25) * ROW_HEIGHT;
    context.font = label === totalLabel ? '600 30px Inter' : '24px Inter';
    if (label === undefined) {
      context.stroke(
        new Path2D(`M${PADDING} ${y - 8}H${PAPER_WIDTH - PADDING}`),
      );
    } else if (value === undefined) {
      drawText(label, 'center', PAPER_WIDTH / 2, y);
    } else {
      drawText(label, 'left', PADDING, y);
      drawText(value, 'right', PAPER_WIDTH - PADDING, y);
    }
  }
  return readBlob(
    await canvas.convertToBlob({type: 'image/jpeg', quality: 0.85}),
  );
}

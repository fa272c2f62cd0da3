import { format } from 'date-fns';
import { FONTS } from '../../../src/theme/typography';
import { LocalDate, LocalTime } from '../../../src/types/dates';
import { parseLocalDate } from '../../../src/utils/dates';
import { createCanvasContext } from '../../browser/canvas';

type Context = OffscreenCanvasRenderingContext2D;

export interface Conversation {
  date: LocalDate;
  time: LocalTime;
  messages: [direction: 'sent' | 'received', text: string][];
}

const PIXEL_RATIO = 2;
const WIDTH = 390;
const MIN_HEIGHT = 720;
const HEADER_HEIGHT = 64;
const FIRST_BUBBLE_TOP = 110;
const MARGIN = 16;
const PADDING = 12;
const LINE_HEIGHT = 23;
const BUBBLE_GAP = 12;
const LINE_PATTERN = /\S.{0,28}(?=\s|$)/g;

function getBubbleHeight(lines: string[]): number {
  return lines.length * LINE_HEIGHT + 2 * PADDING;
}

function drawHeader(context: Context, sentAt: Date): void {
  context.fillStyle = '#F4F4F6';
  context.fillRect(0, 0, WIDTH, HEADER_HEIGHT);
  context.textAlign = 'center';
  context.fillStyle = '#111114';
  context.font = `17px ${FONTS.sansSemiBold}`;
  context.fillText('Other parent', WIDTH / 2, HEADER_HEIGHT / 2);
  context.fillStyle = '#6C6C72';
  context.font = `12px ${FONTS.sansMedium}`;
  context.fillText(format(sentAt, "EEE, MMM d, yyyy 'at' h:mm a"), WIDTH / 2, HEADER_HEIGHT + 24);
}

function drawBubble(context: Context, lines: string[], isSent: boolean, top: number): void {
  context.textAlign = 'left';
  context.font = `17px ${FONTS.sans}`;
  const width = Math.max(...lines.map(line => context.measureText(line).width)) + 2 * MARGIN;
  const left = isSent ? WIDTH - MARGIN - width : MARGIN;
  context.fillStyle = isSent ? '#1F74F0' : '#E9E9EC';
  context.beginPath();
  context.roundRect(
    left,
    top,
    width,
    getBubbleHeight(lines),
    isSent ? [20, 20, 5, 20] : [20, 20, 20, 5],
  );
  context.fill();
  context.fillStyle = isSent ? '#FFFFFF' : '#111114';
  lines.forEach((line, index) => {
    context.fillText(line, left + MARGIN, top + PADDING + (index + 0.5) * LINE_HEIGHT);
  });
}

/** A conversation that exceeds one screen becomes a scrolling screenshot. */
export function createMessageScreenshot({ date, time, messages }: Conversation): Promise<Blob> {
  const bubbles = messages.map(([direction, text]) => ({
    isSent: direction === 'sent',
    lines: text.match(LINE_PATTERN) ?? [],
  }));
  const height = bubbles.reduce(
    (sum, { lines }) => sum + getBubbleHeight(lines) + BUBBLE_GAP,
    FIRST_BUBBLE_TOP + MARGIN,
  );
  const context = createCanvasContext(
    WIDTH * PIXEL_RATIO,
    Math.max(MIN_HEIGHT, height) * PIXEL_RATIO,
    '#FFFFFF',
  );
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.textBaseline = 'middle';
  drawHeader(context, parseLocalDate(date, time));
  let top = FIRST_BUBBLE_TOP;
  for (const { lines, isSent } of bubbles) {
    drawBubble(context, lines, isSent, top);
    top += getBubbleHeight(lines) + BUBBLE_GAP;
  }
  return context.canvas.convertToBlob({ type: 'image/png' });
}

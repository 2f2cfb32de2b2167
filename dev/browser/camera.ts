import type { FileStore } from '@/services/fileStore';

import { createFakeCamera } from '../camera.fake';
import { getSampleLetterPage, SAMPLE_LETTERHEAD } from '../sampleLetter';
import { createCanvasContext, encodeCanvas } from './canvas';

const PHOTO_SIZE = { width: 1800, height: 2400 };
const PAPER = { x: 150, y: 230, width: 1500, height: 1940 };
const TEXT_LEFT = PAPER.x + 140;
const TEXT_WIDTH = PAPER.width - 280;
const LINE_HEIGHT = 58;

function wrapLine(context: CanvasRenderingContext2D, text: string): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(' ')) {
    if (context.measureText(line + word).width > TEXT_WIDTH) {
      lines.push(line);
      line = '';
    }
    line += `${word} `;
  }
  return [...lines, line];
}

function renderLetterPhoto(pageIndex: number): string {
  const { heading, paragraphs } = getSampleLetterPage(pageIndex);
  const context = createCanvasContext(PHOTO_SIZE);
  context.fillStyle = 'burlywood';
  context.filter = 'brightness(0.55)';
  context.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);
  context.filter = 'none';
  context.fillStyle = 'snow';
  context.fillRect(PAPER.x, PAPER.y, PAPER.width, PAPER.height);

  context.fillStyle = 'darkslategray';
  context.font = 'bold 64px sans-serif';
  context.fillText(SAMPLE_LETTERHEAD[0], TEXT_LEFT, PAPER.y + 190);
  context.font = '34px sans-serif';
  context.fillText(SAMPLE_LETTERHEAD[1], TEXT_LEFT, PAPER.y + 245);
  context.fillRect(TEXT_LEFT, PAPER.y + 285, TEXT_WIDTH, 4);

  context.fillStyle = 'black';
  context.font = 'bold 48px serif';
  context.fillText(heading, TEXT_LEFT, PAPER.y + 400);
  context.font = '42px serif';
  let baseline = PAPER.y + 500;
  for (const paragraph of paragraphs) {
    for (const line of paragraph.split('\n').flatMap((text) => wrapLine(context, text))) {
      context.fillText(line, TEXT_LEFT, baseline);
      baseline += LINE_HEIGHT;
    }
    baseline += LINE_HEIGHT / 2;
  }
  return encodeCanvas(context.canvas, 'image/jpeg');
}

/** A camera whose frames show the pages of the sample letter in order. */
export function createBrowserCamera(fileStore: FileStore) {
  return createFakeCamera(fileStore, renderLetterPhoto);
}

import type { Page } from '@playwright/test';
import sharp from 'sharp';

const BOARD_IMAGE_PATH = 'packages/boards/images/crusher-3-thumbnail.webp';
/** The EXIF value for "turn the pixels clockwise by 90 degrees to display them". */
const ROTATED_ORIENTATION = 6;

/**
 * Returns a 4:3 JPEG file of a board on a wall, as a phone writes it: with sideways pixels, an
 * orientation tag and a location. The board spans 5-95 % of the upright width, in the middle.
 */
export async function createBoardPhoto(widthPx: number): Promise<Buffer> {
  const wall = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <linearGradient id="light" x2="0.4" y2="1"><stop stop-color="#d8d6cf"/><stop offset="1" stop-color="#9b9a96"/></linearGradient>
    <rect width="1200" height="900" fill="url(#light)"/>
    <rect x="20" y="270" width="1160" height="360" fill="#6d5640"/>
    <rect x="40" y="690" width="1120" height="210" fill="#eeece6"/>
    <rect x="110" y="760" width="980" height="140" fill="#3b3a39"/>
  </svg>`;
  const board = await sharp(BOARD_IMAGE_PATH).resize(1_080).png().toBuffer();
  const scene = await sharp(Buffer.from(wall))
    .composite([{ input: board }])
    .png()
    .toBuffer();
  return sharp(scene)
    .rotate(-90)
    .resize({ height: widthPx })
    .withMetadata({ orientation: ROTATED_ORIENTATION })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 24/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export async function chooseFromGallery(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).last().click();
  await (await fileChooser).setFiles({ name: 'board.jpg', mimeType: 'image/jpeg', buffer });
}

/** Returns the page coordinates of the point at the fractions `x` and `y` of the editor's photo. */
export async function findPhotoPoint(page: Page, x: number, y: number): Promise<[number, number]> {
  const box = await page.getByTestId('board-photo').last().boundingBox();
  if (!box) throw new Error('No board photo is visible');
  return [box.x + x * box.width, box.y + y * box.height];
}

export async function dragMouse(
  page: Page,
  from: [number, number],
  to: [number, number],
): Promise<void> {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, { steps: 6 });
  await page.mouse.up();
}

/** Crops a photo from `createBoardPhoto` to its middle 40 %, by dragging two corners. */
export async function cropToBoard(page: Page): Promise<void> {
  const findCorner = async (name: string): Promise<[number, number]> => {
    const box = await page.getByRole('slider', { name }).boundingBox();
    if (!box) throw new Error(`The crop handle "${name}" is not visible`);
    return [box.x + box.width / 2, box.y + box.height / 2];
  };
  const [left, top] = await findCorner('top left');
  const [right, bottom] = await findCorner('bottom right');
  const shift = 0.3 * (bottom - top);
  await dragMouse(page, [left, top], [left, top + shift]);
  await dragMouse(page, [right, bottom], [right, bottom - shift]);
}

import { formatCount, isBlank } from '../../domain/text';
import type { JournalEntry } from '../../types/journal';
import type { Photo } from '../../types/photo';
import { formatEntryHeading } from '../exportContent';
import { renderBlock, renderImage, renderUserText } from './markup';
import type { PrintPhotos } from './pdfAssets';

/** In points. It keeps each size at about 200 dpi or more. */
const MAX_PHOTO_HEIGHT = { large: 190, small: 105 };

/** Widths in proportion to the aspect ratios give one row of equal height without cropping. */
function renderPhoto({ width, height }: Photo, base64: string, maxHeight: number): string {
  const maxWidth = Math.round((width / height) * maxHeight);
  const style = `flex: ${maxWidth} 1 0; max-width: ${maxWidth}pt`;
  return `<div style="${style}">${renderImage('jpeg', base64)}</div>`;
}

function renderPhotos(entryPhotos: readonly Photo[], { size, base64ById }: PrintPhotos): string {
  const images = entryPhotos.flatMap((photo) => {
    const base64 = base64ById.get(photo.id);
    return base64 === undefined ? [] : [renderPhoto(photo, base64, MAX_PHOTO_HEIGHT[size])];
  });
  const row = images.length > 0 ? `<div class="photos">${images.join('')}</div>` : '';
  const omittedCount = entryPhotos.length - images.length;
  if (omittedCount === 0) return row;
  const subject = formatCount(omittedCount, 'Foto ist', 'Fotos sind');
  return `${row}<p class="caption">${subject} hier nicht abgebildet.</p>`;
}

/** The heading names no night: the section around the entry does. */
export function renderEntry(entry: JournalEntry, photos: PrintPhotos): string {
  const heading = formatEntryHeading({ ...entry, night: null });
  const body = isBlank(entry.text) ? '' : renderUserText(entry.text);
  // Photos come first, so that they never land on a page without their entry's heading.
  return renderBlock(heading, body, {
    className: 'entry',
    lead: renderPhotos(entry.photos, photos),
  });
}

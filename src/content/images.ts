import cardBack from '../../assets/cards/back.webp';
import bodyCard from '../../assets/cards/body.webp';
import closenessCard from '../../assets/cards/closeness.webp';
import courageCard from '../../assets/cards/courage.webp';
import farewellCard from '../../assets/cards/farewell.webp';
import joyCard from '../../assets/cards/joy.webp';
import rootsCard from '../../assets/cards/roots.webp';
import stillnessCard from '../../assets/cards/stillness.webp';
import workCard from '../../assets/cards/work.webp';
import archive from '../../assets/illustrations/archive.webp';
import board from '../../assets/illustrations/board.webp';
import cards from '../../assets/illustrations/cards.webp';
import error from '../../assets/illustrations/error.webp';
import journal from '../../assets/illustrations/journal.webp';
import search from '../../assets/illustrations/search.webp';
import night1Scene from '../../assets/nights/night-01.webp';
import night2Scene from '../../assets/nights/night-02.webp';
import night3Scene from '../../assets/nights/night-03.webp';
import night4Scene from '../../assets/nights/night-04.webp';
import night5Scene from '../../assets/nights/night-05.webp';
import night6Scene from '../../assets/nights/night-06.webp';
import night7Scene from '../../assets/nights/night-07.webp';
import night8Scene from '../../assets/nights/night-08.webp';
import night9Scene from '../../assets/nights/night-09.webp';
import night10Scene from '../../assets/nights/night-10.webp';
import night11Scene from '../../assets/nights/night-11.webp';
import night12Scene from '../../assets/nights/night-12.webp';
import onboarding from '../../assets/scenes/onboarding.webp';
import preparationDark from '../../assets/scenes/preparation-dark.webp';
import preparationLight from '../../assets/scenes/preparation-light.webp';
import purchase from '../../assets/scenes/purchase.webp';
import reflectionDark from '../../assets/scenes/reflection-dark.webp';
import reflectionLight from '../../assets/scenes/reflection-light.webp';
import release from '../../assets/scenes/release.webp';
import thirteenth from '../../assets/scenes/thirteenth.webp';
import bodyThumbnail from '../../assets/thumbnails/body.webp';
import closenessThumbnail from '../../assets/thumbnails/closeness.webp';
import courageThumbnail from '../../assets/thumbnails/courage.webp';
import farewellThumbnail from '../../assets/thumbnails/farewell.webp';
import joyThumbnail from '../../assets/thumbnails/joy.webp';
import rootsThumbnail from '../../assets/thumbnails/roots.webp';
import stillnessThumbnail from '../../assets/thumbnails/stillness.webp';
import workThumbnail from '../../assets/thumbnails/work.webp';
import night1Tile from '../../assets/tiles/night-01.webp';
import night2Tile from '../../assets/tiles/night-02.webp';
import night3Tile from '../../assets/tiles/night-03.webp';
import night4Tile from '../../assets/tiles/night-04.webp';
import night5Tile from '../../assets/tiles/night-05.webp';
import night6Tile from '../../assets/tiles/night-06.webp';
import night7Tile from '../../assets/tiles/night-07.webp';
import night8Tile from '../../assets/tiles/night-08.webp';
import night9Tile from '../../assets/tiles/night-09.webp';
import night10Tile from '../../assets/tiles/night-10.webp';
import night11Tile from '../../assets/tiles/night-11.webp';
import night12Tile from '../../assets/tiles/night-12.webp';
import type { CardThemeId } from '../types/content';

const NIGHT_IMAGES = [
  { scene: night1Scene, tile: night1Tile },
  { scene: night2Scene, tile: night2Tile },
  { scene: night3Scene, tile: night3Tile },
  { scene: night4Scene, tile: night4Tile },
  { scene: night5Scene, tile: night5Tile },
  { scene: night6Scene, tile: night6Tile },
  { scene: night7Scene, tile: night7Tile },
  { scene: night8Scene, tile: night8Tile },
  { scene: night9Scene, tile: night9Tile },
  { scene: night10Scene, tile: night10Tile },
  { scene: night11Scene, tile: night11Tile },
  { scene: night12Scene, tile: night12Tile },
];

/** `night` runs from 1 to 12. */
export function getNightImages(night: number): { scene: number; tile: number } {
  const images = NIGHT_IMAGES[night - 1];
  if (!images) throw new RangeError(`night must be an integer from 1 to 12, got ${night}`);
  return images;
}

export const SCENES = {
  preparation: { light: preparationLight, dark: preparationDark },
  reflection: { light: reflectionLight, dark: reflectionDark },
  onboarding,
  purchase,
  thirteenth,
  release,
};

export const CARD_IMAGES: Record<CardThemeId, { full: number; thumbnail: number }> = {
  roots: { full: rootsCard, thumbnail: rootsThumbnail },
  body: { full: bodyCard, thumbnail: bodyThumbnail },
  closeness: { full: closenessCard, thumbnail: closenessThumbnail },
  work: { full: workCard, thumbnail: workThumbnail },
  courage: { full: courageCard, thumbnail: courageThumbnail },
  farewell: { full: farewellCard, thumbnail: farewellThumbnail },
  joy: { full: joyCard, thumbnail: joyThumbnail },
  stillness: { full: stillnessCard, thumbnail: stillnessThumbnail },
};

export const CARD_BACK = cardBack;

export const ILLUSTRATIONS = { journal, cards, board, archive, search, error };

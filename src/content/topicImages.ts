import { CARD_IMAGES, getNightImages } from './images';

/** By the topic names of `LIBRARY`. Each is the picture whose motif comes closest. */
export const TOPIC_IMAGES: Readonly<Record<string, number>> = {
  'Name und Herkunft': CARD_IMAGES.roots.thumbnail,
  'Gestalten und Sagen': getNightImages(4).tile,
  'Ruhe und Hausregeln': getNightImages(12).tile,
  'Lostage und Orakel': getNightImages(5).tile,
  Räuchern: getNightImages(3).tile,
  'Brot, Tiere und Grün': getNightImages(7).tile,
  Thomasnacht: getNightImages(10).tile,
  Christnacht: getNightImages(1).tile,
  Silvester: getNightImages(8).tile,
  Perchtennacht: getNightImages(6).tile,
  'Von Advent bis Dreikönig': getNightImages(2).tile,
  'Monate und Mond': getNightImages(9).tile,
  'Rauhnächte heute': getNightImages(11).tile,
};

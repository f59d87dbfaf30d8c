export interface Palette {
  zenith: string;
  /** The sky at the lower edge of the text area. It limits the contrast of the text. */
  sky: string;
  horizon: string;
  /** Distant terrain. */
  ridge: string;
  snow: string;
  /** Snow in shadow. */
  shade: string;
  /** Foreground silhouettes. */
  silhouette: string;
}

export const LIGHT = { core: '#fff6d8', gold: '#ffd27a', amber: '#ffa940', ember: '#e8602a' };

function parsePalette(colors: string): Palette {
  const [zenith, sky, horizon, ridge, snow, shade, silhouette] = colors.split(' ');
  if (!zenith || !sky || !horizon || !ridge || !snow || !shade || !silhouette) {
    throw new Error(`colors must hold 7 space-separated values, got "${colors}"`);
  }
  return { zenith, sky, horizon, ridge, snow, shade, silhouette };
}

/** Columns: zenith, sky, horizon, ridge, snow, shade, silhouette. */
export const PALETTES = {
  deepBlue: parsePalette('#040b22 #173a7a #86b2e6 #2f5494 #b4cdf0 #3a5c9c #06102a'),
  violet: parsePalette('#0d0828 #48308c #c3a0e6 #57409a #cdb9ee #57449a #110a2c'),
  firGreen: parsePalette('#031412 #125046 #96d2ac #2a6c5c #bfe2d0 #35705f #031512'),
  plum: parsePalette('#150a22 #622f62 #f0a8b4 #74437c #ecc4d8 #6c4580 #190b24'),
  petrol: parsePalette('#02121e #0c4c6c #86d4e8 #1f6a8a #b5e0ee #2b6c8e #031724'),
  peach: parsePalette('#091226 #3c466e #f8bf98 #5b5a80 #d5c5d0 #4c5278 #0b1024'),
  olive: parsePalette('#06101c #2a4e50 #e6e6a4 #4d7068 #c8d8c2 #41656a #08151a'),
  wine: parsePalette('#170612 #68223c #f59576 #8a3a52 #eebcbc #7a3c58 #1b0814'),
  indigo: parsePalette('#050514 #28285e #8a80c4 #383874 #9c9acc #32325f #090818'),
  amber: parsePalette('#100a10 #5c3c28 #ffc870 #7c5640 #ecd2b4 #594658 #150c10'),
  silver: parsePalette('#080c14 #364658 #b8cad8 #4c6076 #d5e0ea #4c5e76 #0a1018'),
  firstLight: parsePalette('#080c34 #3a3a8e #ffb4a0 #6c58a4 #dcc0dc #564c94 #0e0c2c'),
  sunrise: parsePalette('#0a1428 #47445e #ffcf7a #96686a #f8d8b4 #7a5c70 #1a1220'),
  teal: parsePalette('#070e1c #14323c #2c5656 #1c3c42 #30565a #12262c #040a0c'),
  spruce: parsePalette('#06131a #1c4a50 #a9cdb8 #386868 #b4d0cc #33585e #061214'),
  dusk: parsePalette('#0e0c26 #46386c #f6b48c #66508a #d8c8e0 #504878 #100c22'),
  slate: parsePalette('#08101c #2c4464 #a8b8d8 #42587e #b4c2dc #3a4c70 #080f1a'),
  paleSage: parsePalette('#d5e3e4 #f1efe4 #fbeed2 #b4c4bc #ffffff #d3dfdb #5f7f6c'),
  paleRose: parsePalette('#dbe0ee #f5ebe6 #fde6cf #bcbfd4 #ffffff #dadcea #6f7c94'),
  moss: parsePalette('#09140a #34501f #d2dc8a #55743a #93ac58 #33491f #0c1408'),
  lagoon: parsePalette('#03161c #0e5058 #a8e6d4 #26787a #8fd0c4 #1c5c64 #03171b'),
  rose: parsePalette('#1c0a1c #74304e #ffbca8 #9a5068 #dc9490 #6c3450 #1e0a18'),
  mauve: parsePalette('#120c26 #4c3878 #f4b4b0 #74588c #d0b4d4 #54447c #140c24'),
  copper: parsePalette('#160a08 #70361c #ffb868 #94502c #d0884c #64321c #190a06'),
  summer: parsePalette('#071634 #1c4c80 #ffe6a0 #4c8094 #b8c870 #3c6848 #0a1c1e'),
} satisfies Record<string, Palette>;

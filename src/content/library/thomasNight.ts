import type { LoreEntry } from '../../types/content';
import { SOURCES } from '../sources';

export const THOMAS_NIGHT_LORE = {
  doubtingThomas: {
    id: 'doubting-thomas',
    title: 'Die Nacht des Zweiflers',
    text: 'Thomas habe die längste Nacht bekommen, weil er am längsten zweifelte: So erklärte man es sich im Volk. Von nun an, sagt ein Spruch, wächst der Tag um einen Hahnenschrei. Streng genommen ist die Thomasnacht die Nacht auf den 21. Dezember; manche Quellen nennen die Nacht danach.',
    origin: 'symbol',
    region: 'Deutscher Sprachraum',
    sources: [SOURCES.schoenmueller, SOURCES.wikipediaThomasDay],
  },
  shoeThrowing: {
    id: 'shoe-throwing',
    title: 'Der Schuh über der Schulter',
    text: 'In der Thomasnacht warf man einen Schuh rückwärts über die Schulter und sah nach, wie er lag. Zeigte die Spitze zur Tür, so hieß es, man werde binnen eines Jahres das Haus verlassen.',
    origin: 'custom',
    region: 'Deutschland',
    sources: [SOURCES.miles],
  },
  fruitBread: {
    id: 'fruit-bread',
    title: 'Der Zelten',
    text: 'Am Thomasabend buk man in Tirol den Zelten, gefüllt mit gedörrten Birnen, Nüssen, Feigen und Rosinen. Dann hieß es warten. Angeschnitten wurde er erst am Stephanstag oder an Dreikönig.',
    origin: 'custom',
    region: 'Tirol',
    sources: [SOURCES.miles],
  },
  treeEmbrace: {
    id: 'tree-embrace',
    title: 'Teig an den Armen',
    text: 'Vom Backen weg gingen die Tiroler Mägde hinaus, den Teig noch an den Armen, und umarmten die Obstbäume. Das sollte eine gute Ernte bringen.',
    origin: 'custom',
    region: 'Tirol',
    sources: [SOURCES.miles],
  },
  spinningNight: {
    id: 'spinning-night',
    title: 'Die Durchspinn-Nacht',
    text: 'Weil das Spinnen danach ruhen musste, arbeiteten die Frauen in der Thomasnacht vor. In den Pausen gab es Gebäck, Musik und Tanz. So berichtet es ein neuerer Zeitungsbeitrag aus Franken.',
    origin: 'custom',
    region: 'Franken',
    sources: [SOURCES.schoenmueller],
  },
  thomasDonkey: {
    id: 'thomas-donkey',
    title: 'Der Domesesel',
    text: 'Das Kind, das am Thomastag als letztes in die Schule kam, hieß im Westfalen des 19. Jahrhunderts „Domesesel“, also Thomasesel. Zur Nacht gehörte ein kräftiges Essen, das den Mangel fernhalten sollte.',
    origin: 'custom',
    region: 'Westfalen',
    sources: [SOURCES.miles],
  },
  blessedCattleFeed: {
    id: 'blessed-cattle-feed',
    title: 'Geweihtes für das Vieh',
    text: 'Im Böhmerwald bekam das Vieh zur Thomasnacht geweihtes Brot, Salz und Lorbeeren. Man hoffte, es damit vor Krankheit zu bewahren.',
    origin: 'custom',
    region: 'Böhmerwald',
    sources: [SOURCES.miles],
  },
} satisfies Record<string, LoreEntry>;

import type { LoreEntry } from '../../types/content';
import { SOURCES } from '../sources';

export const INCENSE_LORE = {
  dailyIncense: {
    id: 'daily-incense',
    title: 'Ein Zeugnis von 1534',
    text: 'Sebastian Franck schrieb 1534, in den zwölf Nächten von Weihnachten bis Dreikönig räuchere jedes Haus an jedem Tag. Der Rauch sollte gegen Teufel, Gespenster und Zauberei helfen.',
    origin: 'custom',
    region: 'Ohne Ortsangabe, 16. Jahrhundert',
    sources: [SOURCES.tischner],
  },
  householdProcession: {
    id: 'household-procession',
    title: 'Der Gang durchs Haus',
    text: 'Bei Einbruch der Nacht zogen alle, die zum Hof gehörten, durch jeden Raum und jedes Nebengebäude. Die Bäuerin trug Räuchergefäß und Weihwasser. Beräuchert wurden Menschen, Tiere und sogar das Weihnachtsbrot.',
    origin: 'custom',
    region: 'Tirol',
    sources: [SOURCES.miles],
  },
  pineResin: {
    id: 'pine-resin',
    title: 'Harz, die ganze Nacht',
    text: 'In Schlesien verbrannte man zwischen Weihnachten und Neujahr Kiefernharz, und zwar die ganze Nacht hindurch.',
    origin: 'custom',
    region: 'Schlesien',
    sources: [SOURCES.frazer],
  },
  emberPan: {
    id: 'ember-pan',
    title: 'Die Glutpfanne',
    text: 'In Kärnten trug der Bauer eine Pfanne mit Glut, auf der Weihrauch, Myrrhe, Speik oder andere Kräuter lagen. So schildert es ein neuerer Zeitungsbericht.',
    origin: 'custom',
    region: 'Kärnten',
    sources: [SOURCES.greiner],
  },
  juniperSmoke: {
    id: 'juniper-smoke',
    title: 'Wacholder',
    text: 'Am Neujahrstag verbrannte man Wacholder in den Stuben. Der Beleg, den wir dafür haben, kommt aus Schottland. Über die Alpen sagt er nichts.',
    origin: 'custom',
    region: 'Schottisches Hochland',
    sources: [SOURCES.miles],
  },
  whiteSage: {
    id: 'white-sage',
    title: 'Weißer Salbei',
    text: 'Wild wächst er nur im Süden Kaliforniens und im Norden von Baja California, wo er indigenen Gemeinschaften heilig ist. Seit den 1960er-Jahren verbrennen ihn auch Außenstehende, und für den Handel wird er illegal gesammelt. Ein Alpenbrauch ist er nicht.',
    origin: 'modern',
    region: 'Kalifornien, Baja California',
    sources: [SOURCES.cnps, SOURCES.independent],
  },
  incenseToday: {
    id: 'incense-today',
    title: 'Wenn du räuchern möchtest',
    text: 'Räuchern duftet, mehr versprechen wir nicht. Für unsere Rituale brauchst du es nicht. Falls du es magst: Leg die Kohle mit einer Zange auf Sand in eine feuerfeste Schale und bleib dabei. Sie kann bis zu zwei Stunden glühen. Lösch sie in Wasser und lüfte danach gut.',
    origin: 'modern',
    region: 'Zwölfnacht',
    sources: [],
  },
} satisfies Record<string, LoreEntry>;

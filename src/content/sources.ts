import type { Source } from '../types/content';

// A page without a named author is credited to its publisher. A title that starts with
// "Beitrag" describes a page whose exact heading is not verified.
const SOURCE_RECORDS = {
  adelung: {
    author: 'Johann Christoph Adelung',
    title: 'Grammatisch-kritisches Wörterbuch der Hochdeutschen Mundart',
    year: '1793–1801',
  },
  annaberger: { author: 'annaberger.info', title: 'Silvesterbräuche im alten Erzgebirge' },
  apartmentTherapy: { author: 'Apartment Therapy', title: 'Beitrag über Vision Boards' },
  bartsch: {
    author: 'Karl Bartsch',
    title: 'Sagen, Märchen und Gebräuche aus Meklenburg',
    year: '1879/80',
  },
  baumgartner: { author: 'Nadine Baumgartner', title: 'Beitrag über die Sperrnächte' },
  bechsteinGermanLegends: {
    author: 'Ludwig Bechstein',
    title: 'Deutsches Sagenbuch',
    year: '1853',
  },
  bechsteinThuringianLegends: {
    author: 'Ludwig Bechstein',
    title: 'Thüringer Sagenbuch, Band 2',
    year: '1858',
  },
  brLeadPouring: { author: 'Bayerischer Rundfunk', title: 'Beitrag über das Ende des Bleigießens' },
  brStarSingers: {
    author: 'Bayerischer Rundfunk',
    title: 'Beitrag über die Sternsinger',
    year: '2018',
  },
  brockhaus: { author: 'Brockhaus', title: 'Bilder-Conversations-Lexikon, Band 4', year: '1841' },
  cnps: { author: 'California Native Plant Society', title: 'Beitrag über den Weißen Salbei' },
  daehnhardt: {
    author: 'Dähnhardt',
    title: 'Volkstümliches aus dem Königreich Sachsen',
    year: '1898',
  },
  duden: { author: 'Duden', title: 'Das Herkunftswörterbuch' },
  einhard: { author: 'Einhard', title: 'Vita Karoli Magni', year: '9. Jahrhundert' },
  ewa: {
    author: 'Sächsische Akademie der Wissenschaften',
    title: 'Etymologisches Wörterbuch des Althochdeutschen, Band 4',
  },
  folkloreEuropaea: { author: 'Folklore Europaea', title: 'Periglnacht' },
  frazer: {
    author: 'James G. Frazer',
    title: 'The Golden Bough, Teil 6: The Scapegoat',
    year: '1913',
  },
  gerntrup: { author: 'Wilhelm Gerntrup', title: 'Wertlose römische Einfuhrware' },
  gfds: {
    author: 'Gesellschaft für deutsche Sprache',
    title: 'Beitrag über die Wendung „zwischen den Jahren“',
  },
  greiner: {
    author: 'Ulrike Greiner',
    title: 'Beitrag über das Räuchern in Kärnten, Kleine Zeitung',
  },
  grimmLegends: { author: 'Brüder Grimm', title: 'Deutsche Sagen, Band 1', year: '1816' },
  grimmTales: {
    author: 'Brüder Grimm',
    title: 'Kinder- und Hausmärchen, englisch von Margaret Hunt',
    year: '1884',
  },
  guggisberg: { author: 'Esther Guggisberg', title: 'Beitrag über die Rauhnächte' },
  heimchen: { author: 'Volkssage', title: 'Frau Perchta und die Heimchen im Saaletal' },
  hessenland: {
    author: 'Zeitschrift Hessenland',
    title: 'Beitrag über deutsche Monatsnamen',
    year: '1888',
  },
  independent: { author: 'Independent', title: 'White Sage in Danger', year: '2022' },
  john: {
    author: 'Ernst John',
    title: 'Aberglaube, Sitte und Brauch im sächsischen Erzgebirge',
    year: '1909',
  },
  krause: { author: 'Adalbert Krause', title: 'Admont und das Gesäuse in der Sage' },
  kuhn: {
    author: 'Adalbert Kuhn und W. Schwartz',
    title: 'Norddeutsche Sagen, Märchen und Gebräuche',
    year: '1848',
  },
  meyers: { author: 'Meyers', title: 'Großes Konversations-Lexikon', year: '1905–1909' },
  miles: {
    author: 'Clement A. Miles',
    title: 'Christmas in Ritual and Tradition, Christian and Pagan',
    year: '1912',
  },
  mitterfels: {
    author: 'Arbeitskreis Heimatgeschichte Mitterfels',
    title: 'Rauhnächte: Brauchtum früher',
  },
  monisBuecherPiazza: {
    author: 'Monis Bücher Piazza',
    title: 'Beitrag über Orakelkarten zu den Rauhnächten',
  },
  myHeimat: {
    author: 'myheimat',
    title: 'Beitrag über die Zeit zwischen den Jahren',
    year: '2021',
  },
  orellFuessli: {
    author: 'Orell Füssli Book Circle',
    title: 'Beitrag über einen Ratgeber zu den Rauhnächten',
  },
  ovid: { author: 'Ovid', title: 'Fasti' },
  pearson: { author: 'Carol S. Pearson', title: 'Awakening the Heroes Within', year: '1991' },
  pierer: { author: 'Pierer', title: 'Universal-Lexikon', year: '1857 ff.' },
  regionalHistory: { author: 'regionalgeschichte.net', title: 'Alte Deutsche Monatsnamen' },
  sagenAt: { author: 'sagen.at', title: 'Am Dreikönigstag' },
  schoenmueller: {
    author: 'Roland Schönmüller',
    title: 'Beitrag über die Thomasnacht in Franken',
    year: '2020',
  },
  selfCareWorkbook: {
    author: 'queer.growing.support',
    title: 'Beitrag über ein Arbeitsbuch zu den Rauhnächten',
    year: '2020',
  },
  sonntagsblatt: {
    author: 'Erzgebirgisches Sonntagsblatt',
    title: 'Erzgebirgische Gebräuche zur Jahreswende',
    year: '1928',
  },
  spiess: {
    author: 'Moritz Spieß',
    title: 'Aberglauben, Sitten und Gebräuche des sächsischen Obererzgebirges',
    year: '1862',
  },
  strackerjan: {
    author: 'Ludwig Strackerjan',
    title: 'Aberglaube und Sagen aus dem Herzogtum Oldenburg',
    year: '1909',
  },
  tacitus: { author: 'Tacitus', title: 'Germania' },
  thuringianLegends: { author: 'Nach Prätorius und Börner', title: 'Sagen aus Thüringen' },
  tischner: { author: 'Heinrich Tischner', title: 'Diskussion Raunächte' },
  wdr: { author: 'WDR', title: 'Beitrag über die Rauhnächte' },
  wenzig: {
    author: 'Josef Wenzig',
    title: 'Westslawischer Märchenschatz, nach Zusammenfassungen',
    year: '1857',
  },
  wikinewsGloeckler: { author: 'Wikinews', title: 'Ebenseer Glöcklerlauf' },
  wikipediaArchetype: { author: 'Wikipedia', title: 'Archetyp (Psychologie)' },
  wikipediaDreamBoard: { author: 'Wikipedia', title: 'Dream board' },
  wikipediaRaunacht: { author: 'Wikipedia', title: 'Raunacht', year: '2023' },
  wikipediaThomasDay: { author: 'Wikipedia', title: 'Thomastag' },
  zwettl: { author: 'Stadtmuseum Zwettl', title: 'Beitrag über „alldeutsche“ Monatsnamen' },
} satisfies Record<string, Source>;

export const SOURCES: Readonly<Record<keyof typeof SOURCE_RECORDS, Source>> = SOURCE_RECORDS;

const { pearson } = SOURCE_RECORDS;

export const ARCHETYPE_STATEMENT =
  `Die zwölf Archetypen folgen ${pearson.author}, „${pearson.title}“ (${pearson.year}; ` +
  'deutsch: „Die 12 seelischen Archetypen“). ' +
  'Die Zuordnung zu den Nächten und die Sätze zum Sprechen stammen von uns.';

/** The short form of `ARCHETYPE_STATEMENT`, for the page of each night. */
export const ARCHETYPE_CREDIT = `Nach ${pearson.author}. Die Zuordnung zu den Nächten stammt von uns.`;

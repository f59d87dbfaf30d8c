/** Stored checkoffs refer to these ids, so they never change. */
export const DEFAULT_CHECKLIST: readonly { id: string; label: string }[] = [
  { id: 'paper', label: 'Papier, etwa zwanzig Blatt' },
  { id: 'pen', label: 'Ein Stift, der gut in der Hand liegt' },
  { id: 'bowl', label: 'Feuerfeste Schale' },
  { id: 'candle', label: 'Kerze mit standfestem Halter' },
  { id: 'matches', label: 'Streichhölzer' },
  { id: 'thread', label: 'Wollfaden oder Schnur' },
  { id: 'envelope', label: 'Ein Briefumschlag' },
  { id: 'tea', label: 'Tee, den du magst' },
];

export const WISH_PROMPTS: readonly { area: string; prompts: readonly string[] }[] = [
  {
    area: 'Körper',
    prompts: [
      'Wie möchtest du dich morgens beim Aufstehen fühlen?',
      'Welche Bewegung fehlt dir?',
      'Was würde deine Abende erholsamer machen?',
    ],
  },
  {
    area: 'Menschen',
    prompts: [
      'Wen möchtest du öfter sehen?',
      'Mit wem möchtest du wieder unbefangen reden können?',
      'Was wünschst du einem Menschen, den du gernhast?',
    ],
  },
  {
    area: 'Arbeit',
    prompts: [
      'Was soll in einem Jahr fertig sein?',
      'Wovon hättest du an einem Werktag gern weniger?',
      'Wofür wünschst du dir Anerkennung?',
    ],
  },
  {
    area: 'Zuhause',
    prompts: [
      'Welche Ecke wartet schon lange auf dich?',
      'Wer soll einmal an deinem Tisch sitzen?',
    ],
  },
  {
    area: 'Geld',
    prompts: ['Welche Geldsorge wärst du gern los?', 'Wofür möchtest du etwas zurücklegen?'],
  },
  {
    area: 'Lernen',
    prompts: [
      'Was möchtest du können, auch wenn es niemandem nützt?',
      'Worüber wüsstest du gern mehr?',
    ],
  },
  {
    area: 'Freie Zeit',
    prompts: [
      'Welchen Ort möchtest du sehen oder wiedersehen?',
      'Was hast du früher gern getan und irgendwann aufgegeben?',
      'Wie sähe ein Sonntag ganz nach deinem Geschmack aus?',
    ],
  },
  {
    area: 'Du selbst',
    prompts: [
      'Wobei wünschst du dir mehr Geduld mit dir?',
      'Was möchtest du dich trauen?',
      'Was ist gut und soll so bleiben?',
    ],
  },
];

export const PAPER_RITUAL_STEPS: readonly string[] = [
  'Schreib dreizehn Wünsche auf dreizehn gleiche Zettel, auf jeden einen.',
  'Falte alle auf dieselbe Weise, misch sie und leg sie in ein Glas oder eine Schachtel.',
  'Zieh für jede Nacht einen Zettel und lass ihn ungelesen. Vergangene Nächte kannst du nachholen.',
  'Zerreiß ihn. Wenn du ihn lieber verbrennst: am besten draußen, in einer feuerfesten Schale und mit Wasser daneben. Bleib dabei, bis er erloschen ist.',
  'Nach der zwölften Nacht ist ein Zettel übrig. Öffne ihn. Um diesen Wunsch kümmerst du dich selbst.',
];

export const WISH_PRACTICE_NOTE =
  'Du schreibst dreizehn Wünsche auf, lässt in jeder Nacht einen ungelesen los und kümmerst dich um den letzten selbst. Das ist heutige Praxis: In den historischen Quellen haben wir dieses Ritual nicht gefunden.';

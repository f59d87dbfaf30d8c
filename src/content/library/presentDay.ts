import type { LoreEntry } from '../../types/content';
import { SOURCES } from '../sources';

export const PRESENT_DAY_LORE = {
  thirteenWishes: {
    id: 'thirteen-wishes',
    title: 'Die dreizehn Wünsche',
    text: 'Man schreibt dreizehn Wünsche auf Zettel und verbrennt in jeder Nacht einen ungelesen. Um den letzten kümmert man sich selbst. Das Ritual ist in den sozialen Medien verbreitet. Wer es erfunden hat, ist unbekannt. In den historischen Quellen fanden wir es nicht; unser frühester datierter Beleg ist vom Dezember 2021. Das Versiegeln und das Zerreißen haben wir hinzugefügt.',
    origin: 'modern',
    region: 'Deutscher Sprachraum',
    sources: [SOURCES.wdr, SOURCES.myHeimat],
  },
  archetypes: {
    id: 'archetypes',
    title: 'Zwölf Archetypen',
    text: 'Archetypen stammen aus der Psychologie des 20. Jahrhunderts. Bei C. G. Jung haben sie keine feste Zahl; unsere zwölf folgen Carol S. Pearson. Sie mit den Rauhnächten zu verbinden, ist ein heutiger Gedanke. Welcher zu welcher Nacht gehört, haben wir selbst entschieden.',
    origin: 'modern',
    region: 'Psychologie des 20. Jahrhunderts',
    sources: [SOURCES.pearson, SOURCES.wikipediaArchetype, SOURCES.guggisberg],
  },
  journaling: {
    id: 'journaling',
    title: 'Journal und Fragen',
    text: 'Der Gedanke, in den Rauhnächten ein Journal zu führen und sich selbst Fragen zu stellen, kommt aus neueren Ratgebern. Entfernte Verwandte gibt es: Auch früher achtete man in diesen Tagen auf Wetter und Träume.',
    origin: 'modern',
    region: 'Deutscher Sprachraum',
    sources: [SOURCES.selfCareWorkbook, SOURCES.john],
  },
  themesAndCards: {
    id: 'themes-and-cards',
    title: 'Themen und Karten',
    text: 'Ein Lebensthema für jede Nacht und Kartensets zum Ziehen gehören zu den Ratgebern unserer Zeit. Überliefert ist nur die Verbindung von Nacht und Monat. Die Themen, Rituale, Aufgaben und Karten dieser App sind eigens für sie entstanden.',
    origin: 'modern',
    region: 'Deutscher Sprachraum',
    sources: [SOURCES.orellFuessli, SOURCES.monisBuecherPiazza],
  },
  visionBoards: {
    id: 'vision-boards',
    title: 'Visionboards',
    text: 'Zum Trend wurden die Wunschcollagen mit dem Ratgeber „The Secret“ von 2006. Eine Wirkung versprechen wir nicht. Manches deutet sogar darauf hin, dass Menschen weniger tun, wenn sie sich den Erfolg ausmalen. Nimm dein Visionboard als Merkzettel.',
    origin: 'modern',
    region: 'International',
    sources: [SOURCES.apartmentTherapy, SOURCES.wikipediaDreamBoard],
  },
  closingNights: {
    id: 'closing-nights',
    title: 'Sperrnächte',
    text: 'Vom 8. bis zum 21. Dezember soll man in den Sperrnächten oder Dunkelnächten das Jahr abschließen. Gefunden haben wir sie nur auf Coaching-Seiten und in Blogs. Dort gelten sie als sehr alt; einen Beleg nennen die Abschnitte, die wir kennen, nicht.',
    origin: 'modern',
    region: 'Deutscher Sprachraum',
    sources: [SOURCES.baumgartner],
  },
  perchtenShows: {
    id: 'perchten-shows',
    title: 'Perchten von heute',
    text: 'Bei manchen Perchtenshows sieht man heute Gruselmasken aus Latex. Ein Arbeitskreis für Heimatgeschichte beschreibt diese Auftritte als inszeniert und oft touristisch und grenzt sie vom älteren Brauch ab.',
    origin: 'modern',
    region: 'Aus Bayern berichtet',
    sources: [SOURCES.mitterfels],
  },
  waxPouring: {
    id: 'wax-pouring',
    title: 'Wachsgießen',
    text: 'Wo man früher an Silvester Blei goss, nimmt man heute Wachs. Vom Blei rät das Umweltbundesamt ab.',
    origin: 'modern',
    region: 'Deutschland',
    sources: [SOURCES.brLeadPouring],
  },
} satisfies Record<string, LoreEntry>;

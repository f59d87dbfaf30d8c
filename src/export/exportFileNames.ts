// The names are ASCII, which every receiving app and file system keeps intact.
import { formatSeason } from '../domain/format';

const PREFIX = 'Zwoelfnacht';

function formatSeasonPart(year: number): string {
  return formatSeason(year).replace('/', '-');
}

export function getCycleFileName(year: number, extension: 'txt' | 'pdf'): string {
  return `${PREFIX}-Rauhnaechte-${formatSeasonPart(year)}.${extension}`;
}

export function getCompleteTextFileName(today: string): string {
  return `${PREFIX}-Alle-Texte-${today}.txt`;
}

export function getNightSheetFileName(year: number, night: number): string {
  return `${PREFIX}-Nachtblatt-${night}-${formatSeasonPart(year)}.pdf`;
}

export function getShareCardBaseName(year: number, night: number): string {
  return `${PREFIX}-Nacht-${night}-${formatSeasonPart(year)}`;
}

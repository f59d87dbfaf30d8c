import { URL_SCHEME } from '../constants/app';
import type { WidgetSnapshot } from '../types/widget';

/** `/nights/3` becomes `zwoelfnacht:///nights/3`. */
export function getSnapshotUrl({ path }: WidgetSnapshot): string {
  return `${URL_SCHEME}://${path}`;
}

export function getSnapshotLabel({ overline, title, detail, moon }: WidgetSnapshot): string {
  return [overline, title, detail, moon?.label].filter(Boolean).join(', ');
}

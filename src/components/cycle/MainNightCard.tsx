import type { ReactElement } from 'react';
import { findMainNight } from '../../domain/nightFacts';
import { ListGroup } from '../common';
import { MainNightRow } from './MainNightRow';

interface MainNightCardProps {
  date: string;
  detail: string;
}

/** The main night that falls on `date`, if there is one. */
export function MainNightCard({ date, detail }: MainNightCardProps): ReactElement | null {
  const mainNight = findMainNight(date);
  if (!mainNight) return null;
  return (
    <ListGroup>
      <MainNightRow mainNight={mainNight} detail={detail} />
    </ListGroup>
  );
}

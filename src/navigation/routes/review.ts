import { ArchiveScreen } from '../../screens/ArchiveScreen';
import { CycleScreen } from '../../screens/CycleScreen';
import { MonthScreen } from '../../screens/MonthScreen';
import { MonthsScreen } from '../../screens/MonthsScreen';
import { NextCycleScreen } from '../../screens/NextCycleScreen';
import { ReviewScreen } from '../../screens/ReviewScreen';
import { YearReviewScreen } from '../../screens/YearReviewScreen';
import { createNumberParser, type StackRoute } from '../route';

/** Without `year`, a route shows the current cycle. */
export type ReviewParams = {
  Months: { year?: number } | undefined;
  Month: { month: number; year?: number };
  Review: { year?: number } | undefined;
  YearReview: { year?: number } | undefined;
  Archive: undefined;
  Cycle: { year: number };
  NextCycle: undefined;
};

const YEAR_PARSER = { year: Number };

export const REVIEW_ROUTES: readonly StackRoute[] = [
  { name: 'Months', component: MonthsScreen, path: 'months', parse: YEAR_PARSER },
  {
    name: 'Month',
    component: MonthScreen,
    path: 'months/:month',
    parse: { ...YEAR_PARSER, month: createNumberParser(12) },
  },
  { name: 'Review', component: ReviewScreen, path: 'review', parse: YEAR_PARSER },
  { name: 'YearReview', component: YearReviewScreen, path: 'year-review', parse: YEAR_PARSER },
  { name: 'Archive', component: ArchiveScreen, path: 'archive' },
  { name: 'Cycle', component: CycleScreen, path: 'archive/:year', parse: YEAR_PARSER },
  {
    name: 'NextCycle',
    component: NextCycleScreen,
    path: 'next-cycle',
    options: { animation: 'slide_from_bottom' },
  },
];

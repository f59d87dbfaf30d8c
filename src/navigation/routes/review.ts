import type { StackRoute } from '../route';

export type ReviewParams = {
  Months: { year?: number } | undefined;
  Month: { month: number; year?: number };
  Review: { year?: number } | undefined;
  YearReview: { year?: number } | undefined;
  Archive: undefined;
  NextCycle: undefined;
};

export const REVIEW_ROUTES: readonly StackRoute[] = [];

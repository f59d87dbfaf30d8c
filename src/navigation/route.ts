import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RootStackParamList, TabParamList } from './types';

export interface StackRoute {
  name: keyof RootStackParamList;
  /** Reads its parameters with `useRouteParams`. */
  component: ComponentType;
  /** The deep link, without a leading slash. */
  path: string;
  parse?: Record<string, (value: string) => unknown>;
  options?: NativeStackNavigationOptions;
  /** Whether the route also exists before onboarding has created a cycle. */
  isAvailableWithoutCycle?: boolean;
}

export interface TabRoute {
  name: keyof TabParamList;
  component: ComponentType;
  path: string;
  label: string;
  icon: 'home' | 'moon' | 'book' | 'albums' | 'ellipsis-horizontal-circle';
}

/** A link can carry anything, so a value outside 1 to `max` gives the nearest valid number. */
export function createNumberParser(max: number): (value: string) => number {
  return (value) => Math.min(Math.max(Math.trunc(Number(value)) || 1, 1), max);
}

import type { StoreApi } from 'zustand/vanilla';
import type { AccessContext } from '../domain/access';
import * as edits from '../domain/cycleEdits';
import * as nights from '../domain/nightEntries';
import * as wishes from '../domain/wishes';
import type { ChecklistItem, Cycle, ReleaseMode } from '../types/cycle';
import type { CycleStoreState } from './cycleStore';
import type { SettingsState } from './settingsStore';
import type { StoreContext } from './storeContext';

/** The user's actions on one cycle. Each returns whether the rules accepted it. */
export interface CycleActions {
  setStartDay(startDay: Cycle['startDay']): boolean;
  setNightOneMonth(nightOneMonth: Cycle['nightOneMonth']): boolean;
  addChecklistItem(label: string): boolean;
  saveChecklistItem(item: ChecklistItem): boolean;
  removeChecklistItem(itemId: string): boolean;
  setWishDraft(index: number, text: string): boolean;
  sealWishes(): boolean;
  releaseWish(night: number, mode: ReleaseMode): boolean;
  openThirteenthWish(): boolean;
  setThirteenthNote(text: string): boolean;
  setCheckoff(night: number, checkoff: nights.Checkoff, isDone: boolean): boolean;
  setAnswer(night: number, questionId: string, text: string): boolean;
  closeNight(night: number): boolean;
  setTransition(text: string): boolean;
  setMonthNote(month: number, text: string): boolean;
}

export function createCycleActions(
  { clock, random }: StoreContext,
  stores: { cycles: StoreApi<CycleStoreState>; settings: StoreApi<SettingsState> },
  year: number,
): CycleActions {
  function applyRule(rule: (cycle: Cycle, context: AccessContext) => Cycle): boolean {
    const { cycles, saveCycles } = stores.cycles.getState();
    const cycle = cycles.find((candidate) => candidate.year === year);
    if (!cycle) return false;
    const now = clock.now();
    const changed = rule(cycle, { now, unlocked: stores.settings.getState().settings.unlocked });
    if (changed === cycle) return false;
    saveCycles([{ ...changed, updatedAt: now.toISOString() }]);
    return true;
  }

  return {
    setStartDay: (startDay) =>
      applyRule((cycle, { now }) => edits.setStartDay(cycle, startDay, now)),
    setNightOneMonth: (month) => applyRule((cycle) => edits.setNightOneMonth(cycle, month)),
    addChecklistItem: (label) =>
      applyRule((cycle, { now }) =>
        edits.saveChecklistItem(cycle, { id: random.createId(), label, done: false }, now),
      ),
    saveChecklistItem: (item) =>
      applyRule((cycle, { now }) => edits.saveChecklistItem(cycle, item, now)),
    removeChecklistItem: (itemId) => applyRule((cycle) => edits.removeChecklistItem(cycle, itemId)),
    setWishDraft: (index, text) =>
      applyRule((cycle, { now }) => wishes.setWishDraft(cycle, index, text, now)),
    sealWishes() {
      const isSealed = applyRule((cycle, { now }) =>
        wishes.sealWishes(cycle, now, random.getFraction),
      );
      // Loading an older cycle erases those of its drafts that were carried over and are now sealed.
      if (isSealed) void stores.cycles.getState().loadArchive();
      return isSealed;
    },
    releaseWish: (night, mode) =>
      applyRule((cycle, context) =>
        wishes.releaseWish(cycle, { night, mode }, context, random.getFraction),
      ),
    openThirteenthWish: () => applyRule((cycle, { now }) => wishes.openThirteenthWish(cycle, now)),
    setThirteenthNote: (text) =>
      applyRule((cycle, { now }) => wishes.setThirteenthNote(cycle, text, now)),
    setCheckoff: (night, checkoff, isDone) =>
      applyRule((cycle, context) =>
        nights.setCheckoff(cycle, { night, checkoff, isDone }, context),
      ),
    setAnswer: (night, questionId, text) =>
      applyRule((cycle, context) => nights.setAnswer(cycle, { night, questionId, text }, context)),
    closeNight: (night) => applyRule((cycle, context) => nights.closeNight(cycle, night, context)),
    setTransition: (text) =>
      applyRule((cycle, context) => edits.setTransition(cycle, text, context)),
    setMonthNote: (month, text) =>
      applyRule((cycle, context) => edits.setMonthNote(cycle, { month, text }, context)),
  };
}

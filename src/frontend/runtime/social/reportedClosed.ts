import {createStore, type StoreApi} from 'zustand';
import {shallow} from 'zustand/shallow';
import {reportTargetsOf} from '../../../shared/resort/reportTargets';
import {reportedClosedIds} from '../../../shared/rules/reports';
import type {Core} from '../core/createCore';
import type {ReportsState} from './reports';

/** Lifts with a live "closed" report, and every piece of such a piste. The array changes only with its content. */
export function watchReportedClosed(
  {resorts, clock}: Core,
  reports: StoreApi<ReportsState>,
): StoreApi<{ids: string[]}> {
  const store = createStore<{ids: string[]}>(() => ({ids: []}));

  function update(): void {
    const {pkg} = resorts.store.getState();
    const reported = reportedClosedIds(reports.getState().reports, clock.now());
    const pieces = [...reported].flatMap(
      id => (pkg && reportTargetsOf(pkg).byPieceId.get(id)?.pieceIds) ?? [],
    );
    const ids = [...new Set(pieces)].sort();
    if (!shallow(ids, store.getState().ids)) store.setState({ids});
  }

  reports.subscribe(update);
  resorts.store.subscribe(update);
  update();
  return store;
}

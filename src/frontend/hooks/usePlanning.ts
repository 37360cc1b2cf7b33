import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useStore} from 'zustand';
import type {Fix} from '../../shared/geo/types';
import {MINUTE_MS} from '../../shared/time/durations';
import {
  conditionsFor,
  type FullConditions,
  type RouteOptions,
} from '../runtime/planning/conditions';
import {useRuntime} from '../contexts/RuntimeContext';
import type {RouteEnd} from '../lib/routeEnd';
import {useNow} from './useNow';
import {usePreferences} from './usePreferences';
import {useResort} from './useResort';
import {useStatuses} from './useStatuses';
import {useStoreOnScreen} from './useStoreOnScreen';

/** A screen that lies under guidance must not plan again at every turn, or every minute. */
function useHeldWhileCovered<Value>(latest: Value): Value {
  const [held, setHeld] = useState(latest);
  const isFocused = useIsFocused();
  if (isFocused && held !== latest) setHeld(latest);
  return isFocused ? latest : held;
}

/** `planning.conditions`, as a value that changes only when one of them does, or the minute. */
export function useConditions(options: RouteOptions = {}): FullConditions {
  const {social, planning} = useRuntime();
  const preferences = usePreferences();
  const notes = useStore(planning.wayNotes.store);
  const {timezone} = useResort().resort;
  const {statusById, hoursById} = useStatuses();
  const {ids: reportedClosedIds} = useStore(social.reportedClosed);
  const now = Math.round(useNow() / MINUTE_MS) * MINUTE_MS;
  const [asked, setAsked] = useState(options);
  if (JSON.stringify(asked) !== JSON.stringify(options)) setAsked(options);
  const circumstances = useHeldWhileCovered(
    useMemo(
      () => ({
        preferences,
        notes,
        timezone,
        now,
        statusById,
        hoursById,
        reportedClosedIds,
      }),
      [
        preferences,
        notes,
        timezone,
        now,
        statusById,
        hoursById,
        reportedClosedIds,
      ],
    ),
  );
  return useMemo(
    () => conditionsFor(circumstances, asked),
    [circumstances, asked],
  );
}

/** The skier's steadied position, and the start that they chose in its place. */
export function useStartingPoint(): {
  here: Fix | null;
  chosen: RouteEnd | null;
} {
  const {planning, position} = useRuntime();
  useFocusEffect(position.hold);
  return useHeldWhileCovered(
    useStoreOnScreen(planning.startingPoint.store, state => state),
  );
}

// Decides which features are left out, whatever their kind, and records why.

import type {Tags} from '../read/mapData';

const LIFECYCLES = [
  'abandoned',
  'disused',
  'demolished',
  'razed',
  'removed',
  'proposed',
  'planned',
  'construction',
];

const CLOSED_TO_THE_PUBLIC = ['private', 'no', 'permit', 'residents'];

const lifecycleReason = (stage: string): string =>
  stage === 'construction' ? 'under construction' : stage;

/** Reads `disused=yes`, and the value in `aerialway=proposed` or `piste:status=abandoned`. */
export function whyOutOfUse(tags: Tags, ...keys: string[]): string | null {
  const stage = LIFECYCLES.find(
    word =>
      keys.some(key => tags[key] === word) ||
      [tags[word], tags[`piste:${word}`]].some(
        value => value && value !== 'no' && value !== 'minor',
      ),
  );
  if (stage) return lifecycleReason(stage);
  const isSummerOnly =
    (/summer/.test(tags.seasonal ?? '') &&
      !/winter/.test(tags.seasonal ?? '')) ||
    tags['seasonal:winter'] === 'no';
  return isSummerOnly ? 'open in summer only' : null;
}

/** Reads a key such as `disused:aerialway`, which replaces the plain one. */
export function whyKeyIsPrefixed(tags: Tags, key: string): string | null {
  const stage = LIFECYCLES.find(word => tags[`${word}:${key}`]);
  return stage ? lifecycleReason(stage) : null;
}

export function isPrivate(access: string | undefined): boolean {
  return CLOSED_TO_THE_PUBLIC.includes(access ?? '');
}

export function isYes(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

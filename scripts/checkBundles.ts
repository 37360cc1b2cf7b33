// Given the exports of the two builds, checks that each carries its own map and not the other.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

interface Metadata {
  fileMetadata: Record<string, {bundle: string; assets: {ext: string}[]}>;
}

function mapsIn(folder: string, platform: string): string[] {
  const {fileMetadata} = JSON.parse(
    readFileSync(join(folder, 'metadata.json'), 'utf8'),
  ) as Metadata;
  const {bundle, assets} = fileMetadata[platform]!;
  return [
    ...(readFileSync(join(folder, bundle)).includes('RNMapsGoogleMapView')
      ? ['google']
      : []),
    ...(assets.some(({ext}) => ext === 'html') ? ['relief'] : []),
  ];
}

for (const map of ['google', 'relief']) {
  for (const platform of ['ios', 'android']) {
    assert.deepEqual(
      mapsIn(join(process.argv[2]!, map), platform),
      [map],
      `The ${map} build for ${platform} has the wrong maps.`,
    );
  }
}
console.log('Each build carries its own map alone.');

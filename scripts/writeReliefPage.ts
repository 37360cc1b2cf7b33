// Metro runs this before it bundles a relief build.
import {mkdirSync, writeFileSync} from 'node:fs';
import {buildReliefPage} from './build/reliefPage';

void buildReliefPage().then(page => {
  mkdirSync('generated', {recursive: true});
  writeFileSync('generated/reliefPage.html', page);
});

import type {ImageURISource} from 'react-native';
import {artUri, SYMBOL_ART} from './symbolArt';
import type {SymbolName} from './symbolName';

export const SYMBOL_IMAGES = Object.fromEntries(
  Object.entries(SYMBOL_ART).map(([name, art]) => [name, {uri: artUri(art)}]),
) as Record<SymbolName, ImageURISource>;

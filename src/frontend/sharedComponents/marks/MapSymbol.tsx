import type {ReactElement} from 'react';
import {Image} from 'react-native';
import {SYMBOL_IMAGES} from '../../images/symbolImages';
import type {SymbolName} from '../../images/symbolName';

interface Props {
  name: SymbolName;
  size?: number;
}

/** One of the map's own symbols, for rows, sheets and the legend. The text beside it carries the name. */
export function MapSymbol({name, size = 36}: Props): ReactElement {
  return (
    <Image
      aria-hidden
      source={SYMBOL_IMAGES[name]}
      resizeMode="contain"
      style={{width: size, height: size}}
    />
  );
}

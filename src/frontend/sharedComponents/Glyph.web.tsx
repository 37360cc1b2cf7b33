import codes from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import type {ReactElement} from 'react';

interface Props {
  name: keyof typeof codes;
  size: number;
  color: string;
}

/** The same font as on phones, loaded by the page's stylesheet instead of Expo's loader. */
export function Glyph({name, size, color}: Props): ReactElement {
  return (
    <span
      aria-hidden
      className="glyph"
      data-glyph={String.fromCodePoint(codes[name])}
      style={{color, fontSize: size}}
    />
  );
}

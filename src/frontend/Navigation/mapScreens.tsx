import {MapSearchScreen} from '../screens/MapSearch/MapSearchScreen';
import {Stack} from './stack';

export const mapScreens = (
  <Stack.Screen name="MapSearch" component={MapSearchScreen} />
);

import {BuilderScreen} from '../screens/Builder/BuilderScreen';
import {NearbyScreen} from '../screens/Nearby/NearbyScreen';
import {SavedItinerariesScreen} from '../screens/SavedItineraries/SavedItinerariesScreen';
import {Stack} from './stack';

export const planningScreens = (
  <Stack.Group>
    <Stack.Screen name="Nearby" component={NearbyScreen} />
    <Stack.Screen name="Builder" component={BuilderScreen} />
    <Stack.Screen name="SavedItineraries" component={SavedItinerariesScreen} />
  </Stack.Group>
);

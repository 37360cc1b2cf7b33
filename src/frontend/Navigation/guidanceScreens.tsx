import {GuidanceScreen} from '../screens/Guidance/GuidanceScreen';
import {Stack} from './stack';

export const guidanceScreens = (
  <Stack.Group>
    <Stack.Screen name="Guidance" component={GuidanceScreen} />
  </Stack.Group>
);

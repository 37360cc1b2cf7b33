import {Stack} from './stack';

export const guidanceScreens = <Stack.Group>{null}</Stack.Group>;

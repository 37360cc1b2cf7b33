import {Stack} from './stack';

export const planningScreens = <Stack.Group>{null}</Stack.Group>;

import {Stack} from './stack';

export const socialScreens = <Stack.Group>{null}</Stack.Group>;

import {Stack} from './stack';

export const mapScreens = <Stack.Group>{null}</Stack.Group>;

import type Icons from '@expo/vector-icons/MaterialCommunityIcons';

/** A name in Material Design Icons. */
export type IconName = keyof typeof Icons.glyphMap;

import type {ScreenDefinition} from '../screenDefinition';

export const findScreens: ScreenDefinition[] = [];

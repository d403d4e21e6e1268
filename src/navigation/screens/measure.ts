import type {ScreenDefinition} from '../screenDefinition';

export const measureScreens: ScreenDefinition[] = [];

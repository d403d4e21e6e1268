import type {ScreenDefinition} from '../screenDefinition';

export const accountScreens: ScreenDefinition[] = [];

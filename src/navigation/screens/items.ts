import type {ScreenDefinition} from '../screenDefinition';

export const itemsScreens: ScreenDefinition[] = [];

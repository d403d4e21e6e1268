import type {ScreenDefinition} from '../screenDefinition';

export const communityScreens: ScreenDefinition[] = [];

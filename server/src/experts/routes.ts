import type {Route} from '../http/route';

export const expertRoutes: Route[] = [];

import type {Route} from '../http/route';

export const linkPageRoutes: Route[] = [];

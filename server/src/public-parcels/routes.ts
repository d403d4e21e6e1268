import type {Route} from '../http/route';

export const publicParcelRoutes: Route[] = [];

import {accountRoutes} from './auth/accountRoutes';
import {linkPageRoutes} from './auth/linkPageRoutes';
import {authRoutes} from './auth/routes';
import {cityRoutes} from './cities/routes';
import {deliveryRoutes} from './deliveries/routes';
import {expertRoutes} from './experts/routes';
import {healthRoutes} from './health/routes';
import type {Route} from './http/route';
import {itemRoutes} from './items/routes';
import {moderationRoutes} from './moderation/routes';
import {publicParcelRoutes} from './public-parcels/routes';
import {reportRoutes} from './reports/routes';
import {routingRoutes} from './routing/routes';
import {shareRoutes} from './shares/routes';
import {submissionRoutes} from './submissions/routes';
import {documentRoutes} from './documents/routes';

export const routes: Route[] = [
  ...healthRoutes,
  ...publicParcelRoutes,
  ...routingRoutes,
  ...authRoutes,
  ...linkPageRoutes,
  ...accountRoutes,
  ...itemRoutes,
  ...cityRoutes,
  ...deliveryRoutes,
  ...shareRoutes,
  ...submissionRoutes,
  ...documentRoutes,
  ...reportRoutes,
  ...expertRoutes,
  ...moderationRoutes,
];

// On Node 20, `--import tsx` registers its loader on the main thread only.
import {register} from 'tsx/esm/api';

register();

import { setGlobalOptions } from 'firebase-functions/options';

import { createProductionServices } from './config/createProductionServices';
import { secretParameters } from './config/parameters';
import { parseSyncShardCount } from './config/productionConfig';
import { createFunctions } from './createFunctions';

setGlobalOptions({ secrets: secretParameters, memory: '512MiB' });

// The build inlines SYNC_SHARD_COUNT: it decides which functions exist, which a parameter cannot.
export = createFunctions(
  createProductionServices,
  parseSyncShardCount(process.env.SYNC_SHARD_COUNT),
);
